/** Such as "Monday, January 4, 2027". */
export const dayInWords = (dayKey: string, lang: string) =>
  new Date(`${dayKey}T12:00:00Z`).toLocaleDateString(lang, {
    weekday: "long",
    year: "numeric",
    month: "long",
    day: "numeric",
    timeZone: "UTC",
  });

export const weekdayOf = (dayKey: string, lang: string) =>
  new Date(`${dayKey}T12:00:00Z`).toLocaleDateString(lang, {
    weekday: "long",
    timeZone: "UTC",
  });
