/** A fault in typed input. Each code has a message under `inputErrors` in the translations. */
export type InputError =
  | {
      code:
        | 'required'
        | 'not_a_number'
        | 'not_whole'
        | 'negative'
        | 'bad_grouping'
        | 'too_many_decimals'
        | 'tie_in_pattern'
        | 'name_taken'
        | 'duplicate_trigger'
        | 'missing_step'
        | 'passphrase_mismatch';
    }
  | { code: 'unexpected_character'; character: string; position: number }
  | {
      code:
        | 'too_small'
        | 'too_large'
        | 'too_short'
        | 'too_long'
        | 'too_few_entries'
        | 'too_many_entries'
        | 'too_many_results'
        | 'unit_above_bankroll'
        | 'stop_loss_not_below_bankroll'
        | 'session_above_shoe_count';
      limit: number;
    };

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; error: InputError };

export function acceptInput<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectInput(error: InputError): ParseResult<never> {
  return { ok: false, error };
}
