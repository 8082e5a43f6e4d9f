export function useMirrorUploads(): void {}
