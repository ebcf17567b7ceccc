/** Runs in the page. Returns a message for each visible element that breaks a layout rule. */
export function listLayoutProblems() {
  const MIN_TARGET_SIZE = 47.5;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=combobox]';
  const RAW_VALUE_PATTERN =
    /\d{4}-\d\d-\d\d|[0-9a-f]{8}-[0-9a-f]{4}-|\b[a-z]+_[a-z0-9_]+\b|\b(NaN|undefined|null|Invalid DateTime)\b/;

  const root =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.getElementById('root');
  const listVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  const problems = [];
  for (const control of listVisible(CONTROL_SELECTOR)) {
    const name = control.getAttribute('aria-label') || control.textContent.trim();
    const { width, height } = control.getBoundingClientRect();
    if (!name) problems.push('a control has no label');
    if (Math.min(width, height) < MIN_TARGET_SIZE) problems.push(`small target: ${name}`);
  }
  for (const element of listVisible('[dir=auto]:not(input, textarea)')) {
    const text = element.textContent;
    const { left, right } = element.getBoundingClientRect();
    const canPan = isInHorizontalScroller(element) || element.closest('[data-testid=map]');
    const isOffScreen = (left < -1 || right > innerWidth + 1) && !canPan;
    if (isOffScreen || element.scrollWidth > element.clientWidth + 1)
      problems.push(`cut off: ${text}`);
    if (RAW_VALUE_PATTERN.test(text)) problems.push(`raw value: ${text}`);
  }
  return [...new Set(problems)];
}
