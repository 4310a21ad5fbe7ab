import { router } from "expo-router";

export const cookingPath = (id: string): string => `/recipe/${id}/cook`;

// `navigate` rather than `push`, so that a double tap opens one screen.

export const openCategory = (id: string): void => router.navigate(`/category/${id}`);
export const openRecipe = (id: string): void => router.navigate(`/recipe/${id}`);
export const openCooking = (id: string): void => router.navigate(cookingPath(id));
export const openNote = (id: string): void => router.navigate(`/recipe/${id}/note`);
export const openPlan = (id: string): void => router.navigate(`/recipe/${id}/plan`);
export const openLesson = (id: string): void => router.navigate(`/lesson/${id}`);
export const openSearch = (): void => router.navigate("/search");
export const openNotebook = (): void => router.navigate("/notebook");
export const openUtensils = (): void => router.navigate("/utensils");

export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
