/** Phones sold as "6 GB" report less, so the class starts at 5 GiB. */
export const LARGE_PHONE_BYTES = 5 * 2 ** 30;
