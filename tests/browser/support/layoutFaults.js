/** Runs in the page. Gives the texts that stick out of the screen or of the box that draws them. */
function findOverflowingTexts() {
  function isOverflowing(element) {
    const text = element.getBoundingClientRect();
    const box = element.parentElement.getBoundingClientRect();
    const isWithin =
      text.left >= box.left - 1 &&
      text.right <= Math.min(box.right, innerWidth) + 1 &&
      text.bottom <= box.bottom + 1;
    return text.width > 0 && !isWithin;
  }
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => !element.closest('[aria-hidden=true]') && isOverflowing(element))
    .map((element) => element.textContent.slice(0, 40));
}

export const overflowingTexts = (page) => page.evaluate(findOverflowingTexts);

/** Doubles text as a phone's largest setting does, within the caps of components/ui/Text.jsx. */
export const enlargeText = (page) =>
  page.evaluate(() => {
    const caps = { 32: 1.15, 24: 1.5, 22: 1.3 };
    const sizes = [...document.querySelectorAll('[dir=auto], [dir=auto] *')]
      .filter((element) => !element.closest('[aria-hidden=true], [role=tab], [role=img]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return [element, parseFloat(fontSize), parseFloat(lineHeight)];
      });
    for (const [element, fontSize, lineHeight] of sizes) {
      const scale = caps[fontSize] ?? 2;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
