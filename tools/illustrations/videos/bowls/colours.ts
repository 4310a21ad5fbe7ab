export const SUGAR = "#ffffff";
export const BEATEN_EGG = "#f5b030";
export const WATER = "#b4d6e4";
