/** Calls back when another window of the app changes a stored key. A phone has only the one. */
export function onChangedElsewhere(_key: string, _listener: () => void): void {}
