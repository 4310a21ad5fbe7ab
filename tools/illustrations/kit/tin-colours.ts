export const TINPLATE = "#979da5";
export const TIN_LIP = "#dde1e4";
export const NON_STICK = "#70747a";
export const GILT_TIN = "#b8a074";
export const POLYCARBONATE = "#c9d6dc";
