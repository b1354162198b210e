declare module 'punycode.js' {
  const punycode: { toASCII(domainOrEmail: string): string };
  export default punycode;
}
