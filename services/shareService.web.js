// Opens the browser's share sheet, or copies the text in a browser that has none.

export async function shareText(title, text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return { isCopied: true };
  }
  await navigator.share({ title, text }).catch((error) => {
    if (error.name !== "AbortError") {
      throw error;
    }
  });
  return { isCopied: false };
}
