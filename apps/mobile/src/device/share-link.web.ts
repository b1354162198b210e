export async function shareLink(url: string, title: string): Promise<'offered' | 'copied'> {
  try {
    await navigator.share({ url, title });
    return 'offered';
  } catch (error) {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (closedByUser) return 'offered';
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
}
