// These functions run inside the page, so each stands alone.

/** Controls that are nameless or too small, and text that is cut off or spills sideways. */
export function layoutFlaws() {
  const flaws = new Set<string>();
  const shown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  const CONTROLS =
    'button,a,input,textarea,[role=button],[role=radio],[role=checkbox],[role=switch],[role=tab]';
  for (const control of [...document.querySelectorAll<HTMLElement>(CONTROLS)].filter(shown)) {
    const name = control.ariaLabel ?? control.textContent.trim();
    const { width, height } = control.getBoundingClientRect();
    if (!name) flaws.add(`no name: ${control.dataset.testid}`);
    if (Math.round(Math.min(width, height)) < 44) flaws.add(`${width} × ${height}: ${name}`);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const { parentElement, textContent } = texts.currentNode;
    if (!textContent.trim() || !shown(parentElement) || parentElement.matches('textarea')) continue;
    range.selectNodeContents(texts.currentNode);
    const ink = range.getBoundingClientRect();
    // A space at the end of a line hangs outside it, and a line's ink can be taller than the line.
    const slack = parseFloat(getComputedStyle(parentElement).fontSize) / 3;
    let scrollsDown = false;
    for (let frame = parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(frame);
      if (overflowX === 'auto' && overflowY === 'hidden') break;
      if (display === 'contents' || display === 'inline') continue;
      const box = frame.getBoundingClientRect();
      scrollsDown ||= overflowY === 'auto';
      const spills = ink.left < box.left - slack || ink.right > box.right + slack;
      const clipped = !scrollsDown && overflowY !== 'visible' && ink.bottom > box.bottom + slack;
      if (spills || clipped) flaws.add(`cut off: ${textContent}`);
      if (overflowY === 'auto' && frame.scrollHeight > innerHeight && box.height < innerHeight / 4)
        flaws.add('the pinned bars leave no room for the page');
    }
  }
  return [...flaws];
}

/** Until it has arrived, a toast is faint and partly off the page. */
export function isToastFadingIn() {
  const slider = document.querySelector('[data-testid=toastAnimatedContainer]:has([data-testid=toast])');
  return slider !== null && getComputedStyle(slider).opacity !== '1';
}

/** What a program would say: `in_transit`, `2027-03-09`, `$1250.5`, `HTTP 500`, `undefined`. */
export function rawWords() {
  const RAW =
    /\b[a-z]+_[a-z_]+\b|\d{4}-\d\d-\d\d|\$\d{4}|\$[\d,]+\.(\d|\d{3,})\b|\b(HTTP|status|error|code) [45]\d\d\b|\b(undefined|null|NaN|Invalid Date)\b|\[object/g;
  const spoken = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
  return [document.body.innerText, ...spoken].join('\n').match(RAW) ?? [];
}

/** Scales text as a phone's setting does, which a browser cannot. Call it with 1 to undo it. */
export function scaleText(factor: number) {
  const limitOf = (element: Element) => {
    // The web build drops these two props, so they are read from React's tree.
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let node = element[key]?.return; node && !node.stateNode; node = node.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) return maxFontSizeMultiplier ?? 1;
    }
    return Infinity;
  };
  document.adoptedStyleSheets = [];
  if (factor === 1) return;
  const rules = [...document.querySelectorAll<HTMLElement>('[dir=auto],input,textarea')].map((text, at) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const scaled = (size: string) => `calc(${size} * ${Math.min(factor, limitOf(text))}) !important`;
    text.dataset.text = String(at);
    return `[data-text="${at}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`;
  });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [sheet];
}
