declare module '*.png' {
  const source: number;
  export default source;
}
declare module '*.css';

declare module '*.tflite' {
  /** An asset's number on a phone, and its address in a browser. */
  const source: number | string;
  export default source;
}

declare module '*.woff2' {
  const address: string;
  export default address;
}
