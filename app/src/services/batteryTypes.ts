/** Android's battery optimisation, which may end an app that runs in a pocket. */
export interface BatteryService {
  /** Null on a system that has no such setting. */
  isOptimised(): Promise<boolean | null>;
  openSetting(): Promise<void>;
}
