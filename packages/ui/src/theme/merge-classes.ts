import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Where two classes set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
