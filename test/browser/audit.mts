import axe from "axe-core";

/** What stands between this screen and a baker with a screen reader, weak eyes or large thumbs. */
export async function accessFaults(page) {
  await page.addStyleTag({ content: "#dev-panel { display: none }" });
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run();
    const serious = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));

    const controls = [
      ...document.querySelectorAll(
        "input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]",
      ),
    ];
    const awkward = controls.filter((element) => {
      const { width, height, right } = element.getBoundingClientRect();
      return (
        width > 0 && (Math.round(Math.min(width, height)) < 48 || right > window.innerWidth + 1)
      );
    });
    return [
      ...serious,
      ...awkward.map((element) => `small or cut off: ${element.ariaLabel ?? element.textContent}`),
    ];
  });
}
