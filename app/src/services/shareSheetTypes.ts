export interface ShareSheetService {
  /** Lets the user pass a text on. A browser that has no share sheet copies it instead. */
  offer(text: string): Promise<'offered' | 'copied'>;
}
