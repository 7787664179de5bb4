/**
 * The built-in devices that have parameters of their own, by component id:
 * `{name, role: 'instrument' | 'effect', summary, params}`. The core's build turns each `params`
 * list into an enum and a table of ranges, so a parameter is declared here alone.
 */
export const DEVICES = {};
