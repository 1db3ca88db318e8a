import type { Page } from '@playwright/test';

/**
 * Imitates a phone's text size setting, which react-native-web ignores. Each text's limit is read
 * from its `maxFontSizeMultiplier` prop, which does not reach the DOM.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      // Native header titles do not scale.
      return 1;
    }

    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
    const sizes = texts.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(requestedScale, getMaxScale(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}

/** Lists each text that is truncated, breaks inside a word, or leaves its control or the screen. */
export function findTextLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function hasBrokenWord(node: Node): boolean {
      const range = document.createRange();
      // An address is longer than a line at large sizes, and may break anywhere.
      return [
        ...(node.textContent ?? '').matchAll(/(?<![./(\p{L}])\p{L}+(?![.]\p{L}|\p{L})/gu),
      ].some((word) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
      });
    }

    function getFault(node: Node, element: HTMLElement): string | null {
      const box = element.getBoundingClientRect();
      const control = element.closest('button, [role="radio"], [role="tab"]') ?? document.body;
      const bounds = control.getBoundingClientRect();
      if (element.scrollWidth > element.clientWidth + 1) return 'truncated';
      if (hasBrokenWord(node)) return 'broken word';
      return box.left < bounds.left - 1 || box.right > Math.min(bounds.right, innerWidth) + 1
        ? 'overflow'
        : null;
    }

    const faults: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!(element instanceof HTMLElement) || !element.checkVisibility()) continue;
      if (!node.textContent?.trim()) continue;
      const fault = getFault(node, element);
      if (fault) faults.push(`${fault}: ${node.textContent}`);
    }
    return faults;
  });
}
