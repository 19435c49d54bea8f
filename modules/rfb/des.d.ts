declare module 'des.js' {
  interface Cipher {
    update(data: ArrayLike<number>): number[];
  }

  const des: {
    DES: {
      create(options: { type: 'encrypt'; key: ArrayLike<number>; padding?: boolean }): Cipher;
    };
  };
  export default des;
}
