declare module '*?source' {
  const bundledScript: string;
  export default bundledScript;
}
