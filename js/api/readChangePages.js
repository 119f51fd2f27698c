/**
 * Calls readPage(cursor) until it resolves to a page without `hasMore`. If the server no longer knows a cursor, as
 * after a restore from backup, it starts again from the beginning, once.
 */
export async function readChangePages(storedCursor, readPage) {
  async function readFrom(cursor) {
    let page = {cursor, hasMore: true};
    while (page.hasMore) {
      page = await readPage(page.cursor);
    }
  }

  try {
    await readFrom(storedCursor);
  } catch (error) {
    if (error.code !== 'unknown_cursor') {
      throw error;
    }
    await readFrom(null);
  }
}
