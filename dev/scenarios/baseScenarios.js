/** A new installation beside an adapter that has never been paired. */
export async function firstLaunch() {}
