import { textUpTo } from "../../utils/fieldRules";

/** For an overlay or an offline area. */
export const nameRule = textUpTo(80).required("Enter a name");
