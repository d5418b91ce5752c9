declare module 'fs-native-extensions' {
  /** Takes the operating system's exclusive lock on an open file, or returns false. */
  export function tryLock(descriptor: number): boolean;
}
