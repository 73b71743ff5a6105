import { randomInt } from 'node:crypto';
import { OTP_LENGTH, type Language, type OtpSent } from '@sft/contract';
import { MINUTE_MS, type Contact } from '@sft/domain';
import { translate } from '@sft/messages';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Foundation } from '../foundation';
import { ApiError } from '../http';
import type { Secrets } from '../secrets';
import type { Allowance, Throttle } from '../throttle';
import { createDelivery, type DeliverySettings } from './delivery';
import { oneTimeCodes } from './schema';

const CODE_MINUTES = 5;
const CODE_TRIES = 5;
const RESEND_AFTER_SECONDS = 30;
const CODES_PER_CONTACT: Allowance = { attempts: 6, perMinutes: 60 };
/** Generous, because a mobile carrier puts many customers behind one address. */
const CODES_PER_NETWORK_ADDRESS: Allowance = { attempts: 300, perMinutes: 10 };

export type CodePurpose = 'sign_in' | 'contact' | 'unlock' | 'recovery';

export const wrongCode = () => new ApiError(422, 'wrong_code', { field: 'code' });

/** One-time codes. Nothing here looks at accounts, so no reply can reveal who has one. */
export function createCodes(
  { database, clock, log, settings }: Foundation<DeliverySettings>,
  secrets: Secrets,
  throttle: Throttle,
) {
  const deliver = createDelivery(settings);
  const keyOf = (purpose: CodePurpose, to: Contact) => secrets.digest(purpose, to.address);

  return {
    async send(
      purpose: CodePurpose,
      to: Contact,
      asker: { language: Language; request: { ip: string } },
    ): Promise<OtpSent> {
      const key = keyOf(purpose, to);
      await throttle.spend(secrets.digest('codes', asker.request.ip), CODES_PER_NETWORK_ADDRESS);
      await throttle.spend(key, CODES_PER_CONTACT);

      const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
      const expiresAt = new Date(clock.now().getTime() + CODE_MINUTES * MINUTE_MS);
      const fresh = { codeDigest: secrets.digest(key, code), tries: 0, expiresAt };
      await database.orm
        .insert(oneTimeCodes)
        .values({ key, ...fresh })
        .onConflictDoUpdate({ target: oneTimeCodes.key, set: fresh });

      await deliver(to, {
        subject: translate(asker.language, 'otp.subject'),
        text: translate(asker.language, `otp.${purpose}`, { code, minutes: CODE_MINUTES }),
      }).catch((error: unknown) => {
        // A mail server's refusal quotes the address.
        const reason = String(error).replaceAll(to.address, '…');
        log.error({ channel: to.kind, reason }, 'a one-time code was not delivered');
        throw new ApiError(503, 'code_not_sent');
      });
      return {
        to: to.address,
        channel: to.kind === 'phone' ? 'sms' : 'email',
        expiresInSeconds: CODE_MINUTES * 60,
        resendAfterSeconds: RESEND_AFTER_SECONDS,
      };
    },

    /**
     * Spends a try, and uses the code up if it is right. When `otherProofHolds` is false the try
     * fails just as a wrong code does, so a second secret gets no more guesses than the code.
     */
    async redeem(purpose: CodePurpose, to: Contact, code: string, otherProofHolds = true) {
      const key = keyOf(purpose, to);
      const [issued] = await database.orm
        .update(oneTimeCodes)
        .set({ tries: sql`${oneTimeCodes.tries} + 1` })
        .where(and(eq(oneTimeCodes.key, key), gt(oneTimeCodes.expiresAt, clock.now())))
        .returning();
      if (issued && issued.tries > CODE_TRIES)
        throw new ApiError(429, 'code_exhausted', { field: 'code' });
      if (issued?.codeDigest !== secrets.digest(key, code) || !otherProofHolds) return false;

      const used = await database.orm
        .delete(oneTimeCodes)
        .where(and(eq(oneTimeCodes.key, key), eq(oneTimeCodes.codeDigest, issued.codeDigest)))
        .returning();
      return used.length > 0;
    },

    async purge(now: Date) {
      await database.orm.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, now));
    },
  };
}
