import { Button } from "@mitron/ui";
import { ChefHatIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { underWayAtom } from "../../atoms/progress";
import type { OpenRecipe } from "../../catalogue/scaled-lines";
import { Keeping } from "../../components/keeping";
import { Hero } from "../../components/media/hero";
import { NotePanel } from "../../components/note-panel";
import { Page, PageScroll } from "../../components/page";
import { useBatch } from "../../hooks/use-batch";
import { useRecord } from "../../hooks/use-record";
import { useStartCooking } from "../../hooks/use-start-cooking";
import { useMessages } from "../../messages/bilingual";
import { homeMessages } from "../../messages/home";
import { recipeMessages } from "../../messages/recipe";
import { ActionBar } from "./sections/action-bar";
import { Allergens } from "./sections/allergens";
import { BatchCard } from "./sections/batch-card";
import { Ingredients } from "./sections/ingredients";
import { Introduction } from "./sections/introduction";
import { RelatedRecipes } from "./sections/related-recipes";
import { Steps } from "./sections/steps";
import { Utensils } from "./sections/utensils";

export function RecipeScreen(open: OpenRecipe): ReactElement {
  const { recipe } = open;
  const messages = useMessages(recipeMessages);
  const { resumeAt } = useMessages(homeMessages);
  const [batch, setBatch] = useBatch(recipe);
  const startCooking = useStartCooking(recipe, batch);
  const underWay = useRecord(underWayAtom, recipe.id);
  // What is half made cannot go on at another yield.
  const stepIndex = underWay?.batch.yield === batch.yield ? underWay.stepIndex : 0;
  const startLabel = stepIndex > 0 ? resumeAt(stepIndex + 1) : messages.startCooking;

  return (
    <Page
      footer={
        <Button
          size="large"
          icon={ChefHatIcon}
          label={startLabel}
          className="flex-1"
          onPress={() => startCooking(stepIndex)}
        />
      }
    >
      <ActionBar recipeId={recipe.id} title={recipe.title} />
      <PageScroll>
        <Hero recipe={recipe} />
        <Introduction recipe={recipe} />
        <BatchCard open={open} batch={batch} onChange={setBatch} />
        <Ingredients open={open} batch={batch} onChange={setBatch} />
        <Allergens present={recipe.allergens} />
        <Utensils names={recipe.utensils} />
        <NotePanel recipeId={recipe.id} />
        <Steps recipe={recipe} onStartAt={startCooking} />
        <Keeping recipe={recipe} />
        <RelatedRecipes recipe={recipe} />
      </PageScroll>
    </Page>
  );
}
