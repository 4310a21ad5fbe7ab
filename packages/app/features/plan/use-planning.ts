import type { Recipe } from "@mitron/domain/catalogue";
import { MAX_PLANS_WITH_REMINDERS, type Plan, planBake, statusOf } from "@mitron/domain/planning";
import type { Batch } from "@mitron/domain/quantities";
import { announce } from "@mitron/ui";
import dayjs from "dayjs";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { askForAlertsAtom } from "../../atoms/alert-access";
import { comingPlansAtom, plansAtom } from "../../atoms/plans";
import { useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { notify } from "../../notify";
import { recordFor, withoutRecord, withRecord } from "../../storage/by-recipe";

const TEA_TIME_HOUR = 16;

type Planning = {
  plan: Plan;
  serveAt: number;
  setServeAt(serveAt: number): void;
  /** Whether the plan on screen is the one that is saved. */
  isKept: boolean;
  hasReminders: boolean;
  keep(hasReminders: boolean): void;
  remove(): void;
};

export function usePlanning(recipe: Recipe, batch: Batch): Planning {
  const messages = useMessages(planMessages);
  const plans = useAtomValue(comingPlansAtom);
  const changePlans = useSetAtom(plansAtom);
  const askForAlerts = useSetAtom(askForAlertsAtom);
  const kept = recordFor(plans, recipe.id);
  const [serveAt, setServeAt] = useState(() => kept?.serveAt ?? firstTeaTime(recipe, Date.now()));

  // A plan that is under way keeps its times: made afresh, it would be too late.
  const isKeptTime = kept?.serveAt === serveAt;
  const plan: Plan = isKeptTime
    ? { status: statusOf(kept.blocks), blocks: kept.blocks, earliestServeAt: null }
    : planBake(recipe, serveAt, Date.now());

  function keep(hasReminders: boolean): void {
    const reminding = withoutRecord(plans, recipe.id).filter((other) => other.hasReminders);
    if (hasReminders && reminding.length >= MAX_PLANS_WITH_REMINDERS) {
      notify("warning", messages.tooManyReminders(MAX_PLANS_WITH_REMINDERS));
      return;
    }
    const record = {
      recipeId: recipe.id,
      title: recipe.title,
      batch,
      serveAt,
      blocks: plan.blocks,
      updatedAt: Date.now(),
      hasReminders,
    };
    if (!changePlans((all) => withRecord(all, record))) return;
    announce(messages.kept);
    if (hasReminders) askForAlerts();
  }

  return {
    plan,
    serveAt,
    setServeAt,
    keep,
    isKept: isKeptTime && kept.batch.yield === batch.yield,
    hasReminders: kept?.hasReminders ?? false,
    remove: () => changePlans((all) => withoutRecord(all, recipe.id)),
  };
}

/** Tomorrow's, or that of the first day by which the recipe can be ready. */
function firstTeaTime(recipe: Recipe, now: number): number {
  let teaTime = dayjs(now).add(1, "day").hour(TEA_TIME_HOUR).startOf("hour");
  while (planBake(recipe, teaTime.valueOf(), now).status === "tooLate")
    teaTime = teaTime.add(1, "day");
  return teaTime.valueOf();
}
