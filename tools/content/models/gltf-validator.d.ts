declare module 'gltf-validator' {
  interface ValidationReport {
    issues: {
      numErrors: number;
      numWarnings: number;
      /** Severity 0 is an error. */
      messages: { code: string; message: string; severity: number }[];
    };
    info?: { extensionsRequired?: string[] };
  }

  export function validateBytes(
    data: Uint8Array,
    options?: { format?: 'glb' | 'gltf' },
  ): Promise<ValidationReport>;
}
