import type { ReactElement } from 'react';
import { Notice, type NoticeProps } from './Notice';

/** The notices that apply; a null stands for one that does not. */
export function Notices({ notices }: { readonly notices: readonly (NoticeProps | null)[] }): ReactElement {
  return <>{notices.map((notice, place) => notice && <Notice key={place} {...notice} />)}</>;
}
