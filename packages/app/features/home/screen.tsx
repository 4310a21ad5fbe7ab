import type { ReactElement } from "react";
import { Page, PageScroll } from "../../components/page";
import { CategoryTiles } from "./sections/category-tiles";
import { FavouritesRow } from "./sections/favourites-row";
import { Masthead } from "./sections/masthead";
import { NotebookLink } from "./sections/notebook-link";
import { PlannedBakes } from "./sections/planned-bakes";
import { RecipesUnderWay } from "./sections/recipes-under-way";

export function HomeTab(): ReactElement {
  return (
    <Page>
      <PageScroll>
        <Masthead />
        <RecipesUnderWay />
        <PlannedBakes />
        <FavouritesRow />
        <NotebookLink />
        <CategoryTiles />
      </PageScroll>
    </Page>
  );
}
