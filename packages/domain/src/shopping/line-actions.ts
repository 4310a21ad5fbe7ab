import { isFreeItem, itemsByLine, newItem, type ShoppingItem, type ShoppingList } from "./list";
import { chipNeeds, openNeeds } from "./needs";

/** A blank name adds nothing. */
export function addFreeItem(
  list: ShoppingList,
  { id, name, quantity }: { id: string; name: string; quantity: string },
): ShoppingList {
  const customName = name.trim();
  if (!customName) return list;
  const customQuantity = quantity.trim() || null;
  return withItem(list, newItem({ id, lineKey: id, customName, customQuantity }));
}

/** `id` is for the tick's record, should one be made. */
export function toggleLine(list: ShoppingList, lineKey: string, id: string): ShoppingList {
  const item = itemsByLine(list).get(lineKey);
  if (item && isFreeItem(item)) return withItem(list, { ...item, checked: !item.checked });
  if (item) return withoutItem(list, item);

  const need = openNeeds(list).get(lineKey);
  if (!need) return list;
  const ingredientId = need.ingredient.id;
  const tick = newItem({ id, lineKey, ingredientId, checked: true, checkedSize: need.size });
  return withItem(list, tick);
}

/** Hand `deletion` to `undoDeletion`. It is null when there was no such line. */
export function deleteLine(
  list: ShoppingList,
  lineKey: string,
  id: string,
): { list: ShoppingList; deletion: ShoppingItem | null } {
  const item = itemsByLine(list).get(lineKey);
  const rest = item ? withoutItem(list, item) : list;
  if (item && isFreeItem(item)) return { list: rest, deletion: item };

  const need = openNeeds(list).get(lineKey);
  if (!need) return { list, deletion: null };
  const chips = list.recipes.filter((chip) =>
    chipNeeds(chip, list).some(({ key }) => key === lineKey),
  );
  // The deletion takes the line's tick with it, and gives it back when undone.
  const deletion = newItem({
    ...item,
    id,
    lineKey,
    ingredientId: need.ingredient.id,
    manualOverride: true,
    hiddenChipIds: chips.map((chip) => chip.id),
  });
  return { list: withItem(rest, deletion), deletion };
}

/** Brings back that one line, and keeps whatever else has changed since. */
export function undoDeletion(list: ShoppingList, deletion: ShoppingItem | null): ShoppingList {
  if (!deletion) return list;
  const isListed = list.items.some((item) => item.id === deletion.id);
  if (isFreeItem(deletion)) return isListed ? list : withItem(list, deletion);
  if (!isListed) return list;

  const restored = withoutItem(list, deletion);
  if (!deletion.checked || !openNeeds(restored).has(deletion.lineKey)) return restored;

  const newerTick = itemsByLine(restored).get(deletion.lineKey);
  const tick = newerTick
    ? { ...newerTick, checkedSize: newerTick.checkedSize + deletion.checkedSize }
    : { ...deletion, manualOverride: false, hiddenChipIds: [] };
  return withItem(restored, tick);
}

/** Each chip remembers its share as bought, so that a larger yield lists only the difference. */
export function clearTicked(list: ShoppingList): ShoppingList {
  const items = itemsByLine(list);
  const recipes = list.recipes.map((chip) => {
    const cleared = chipNeeds(chip, list).filter(({ key }) => items.get(key)?.checked);
    const sizes = cleared.map(({ key, size }) => [key, Math.max(size, chip.bought[key] ?? 0)]);
    return { ...chip, bought: { ...chip.bought, ...Object.fromEntries(sizes) } };
  });
  return { recipes, items: list.items.filter((item) => item.manualOverride || !item.checked) };
}

function withItem(list: ShoppingList, item: ShoppingItem): ShoppingList {
  const isListed = list.items.some(({ id }) => id === item.id);
  if (!isListed) return { ...list, items: [...list.items, item] };
  return { ...list, items: list.items.map((other) => (other.id === item.id ? item : other)) };
}

function withoutItem(list: ShoppingList, item: ShoppingItem): ShoppingList {
  return { ...list, items: list.items.filter(({ id }) => id !== item.id) };
}
