// Hermes provides these functions, but the React Native typings omit them.
declare function atob(base64: string): string
declare function btoa(binary: string): string
