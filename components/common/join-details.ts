/** Joins the parts of a subtitle, skipping absent ones: "Sea Lark · every 12 months". */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
