import { showToast } from '@/lib/toast';

/** Many desktop browsers have no share sheet, so there the text is copied. */
export async function share(text: string): Promise<void> {
  try {
    if (navigator.share) return await navigator.share({ text });
    await navigator.clipboard.writeText(text);
    showToast('Copied, ready to paste');
  } catch (error) {
    if ((error as Error).name !== 'AbortError') showToast("This browser didn't allow sharing.");
  }
}
