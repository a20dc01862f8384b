/**
 * Lists horizontal overflow, clipped text and small touch targets. It runs inside the page, so it
 * cannot use this module's scope.
 */
export function findLayoutProblems(minTouchSize: number): string[] {
  const TOLERANCE = 1;
  const problems: string[] = [];
  // The map is a stand-in, and its labels may leave its bounds.
  const elements = [...document.body.querySelectorAll("*")].filter(
    (element) => element.checkVisibility() && !element.closest("[data-testid=map], svg"),
  );

  for (const element of elements) {
    const box = element.getBoundingClientRect();
    const description = JSON.stringify(element.ariaLabel ?? element.textContent?.slice(0, 60));
    const hasText = [...element.childNodes].some((node) => node instanceof Text);

    if (box.left < -TOLERANCE || box.right > window.innerWidth + TOLERANCE) {
      problems.push(`Horizontal overflow: ${description}`);
    }

    const parentBox = element.parentElement?.getBoundingClientRect() ?? box;
    const isTooWide =
      element.scrollWidth > element.clientWidth + TOLERANCE ||
      box.right > parentBox.right + TOLERANCE;
    const isClamped =
      getComputedStyle(element).overflowY !== "visible" &&
      element.scrollHeight > element.clientHeight + TOLERANCE;
    const isExpandable = element.closest("[aria-expanded=false]") !== null;
    if (hasText && (isTooWide || (isClamped && !isExpandable))) {
      problems.push(`Clipped text: ${description}`);
    }

    const isControl = element.matches(
      "[role=button], [role=radio], [role=tab], input:not([role=switch])",
    );
    if (isControl && Math.min(box.width, box.height) < minTouchSize - TOLERANCE) {
      problems.push(`Touch target of ${box.width} x ${box.height} pt: ${description}`);
    }
  }
  return problems;
}
