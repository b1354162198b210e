/** The page's own scripts, which are named by their content. Those loaded later go in the head. */
const scriptsOf = (page: Document): string[] =>
  Array.from(page.querySelectorAll('body > script[src]'), (script) => script.getAttribute('src') ?? '');

/** After a deploy, the server no longer has this tab's scripts. If so, this reloads the page and never returns. */
export async function reloadIfOutdated(): Promise<void> {
  const answer = await fetch('/', { cache: 'no-cache' }).catch(() => null);
  if (!answer?.ok) return;
  const latest = scriptsOf(new DOMParser().parseFromString(await answer.text(), 'text/html'));
  const running = scriptsOf(document);
  if (latest.every((script) => running.includes(script))) return;
  window.location.reload();
  return new Promise(() => undefined);
}
