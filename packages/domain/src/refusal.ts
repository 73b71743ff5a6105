/** Why a rule said no. The message catalog turns it into words. */
export interface Refusal<Code extends string = string> {
  code: Code;
  params: Record<string, string | number>;
  /** The input at fault, when there is one. */
  field?: string;
}

export function refusalOf(code: string, params: Refusal['params'] = {}, field?: string): Refusal {
  return field === undefined ? { code, params } : { code, params, field };
}
