/**
 * Describes each control smaller than `minimumSize` and each control or text
 * past the right edge. It runs in the page, so it can use no outer variable.
 */
export function findLayoutProblems(minimumSize: number): string[] {
  const controlSelector =
    '[role=button], [role=tab], [role=radio], [role=switch], input, textarea';
  const roundingTolerance = 0.5;

  function listVisibleElements(selector: string) {
    return Array.from(document.querySelectorAll(selector)).filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  function isInHorizontalScroller({ parentElement }: Element): boolean {
    return (
      parentElement !== null &&
      (getComputedStyle(parentElement).overflowX === 'auto' ||
        isInHorizontalScroller(parentElement))
    );
  }

  const problems: string[] = [];
  for (const element of listVisibleElements(`${controlSelector}, [dir=auto]`)) {
    const { width, height, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (
      element.matches(controlSelector) &&
      Math.min(width, height) < minimumSize - roundingTolerance
    ) {
      problems.push(
        `"${name}" is ${width} x ${height} pt, below ${minimumSize} pt`,
      );
    }
    if (
      right > innerWidth + roundingTolerance &&
      !isInHorizontalScroller(element)
    ) {
      problems.push(`"${name}" ends at ${right} pt, past ${innerWidth} pt`);
    }
  }
  const pageWidth = document.documentElement.scrollWidth;
  if (pageWidth > innerWidth) {
    problems.push(`The page is ${pageWidth} pt wide, past ${innerWidth} pt`);
  }
  return problems;
}
