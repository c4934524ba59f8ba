const SECONDS_FROM_1900_TO_1970 = 2208988800;
const LAST_SECOND = 2 ** 33 - 1;

/** Where a time falls in the search index, as SQL. The top 33 bits of a place count seconds backward. */
export const placeOfTime = (time: string) =>
  `((${LAST_SECOND} - max(0, min(${LAST_SECOND}, ifnull(unixepoch(${time}), 0) + ${SECONDS_FROM_1900_TO_1970}))) << 30)`;
