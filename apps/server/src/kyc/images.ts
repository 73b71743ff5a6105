import { randomUUID } from 'node:crypto';
import { KYC_IMAGE_KINDS, KYC_IMAGE_MAX_BYTES, type KycImage } from '@sft/contract';
import { eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import type { Tx } from '../database';
import { ApiError } from '../http';
import type { KycContext } from './deps';
import { kycImages, type ImageRefs } from './schema';

const MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** These three are told by their first bytes, so the sniffer never unpacks a hostile archive. */
const SIGNATURE_BYTES = 4100;

const DELETE_UNUSED = `
  delete from kyc_images where user_id = $1 and id::text not in (
    select value from kyc_drafts, jsonb_each_text(images) where user_id = $1
    union all
    select value from kyc_submissions, jsonb_each_text(images) where user_id = $1)`;

export const kindsIn = (refs: ImageRefs) => KYC_IMAGE_KINDS.filter((kind) => refs[kind]);

export function createImages({ database, secrets }: KycContext) {
  return {
    /** Checks and encrypts an upload, before any transaction is open. */
    async prepare(userId: string, bytes: Buffer) {
      if (bytes.length > KYC_IMAGE_MAX_BYTES) throw new ApiError(413, 'too_large');
      const type = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES)).catch(
        () => undefined,
      );
      if (!type || !MEDIA_TYPES.includes(type.mime))
        throw new ApiError(422, 'not_an_image', { field: 'base64' });
      return {
        id: randomUUID(),
        userId,
        mediaType: type.mime,
        sealed: secrets.seal(userId, bytes),
      };
    },

    async read(id: string | undefined): Promise<KycImage> {
      const [image] = id
        ? await database.orm.select().from(kycImages).where(eq(kycImages.id, id))
        : [];
      if (!image) throw new ApiError(404, 'not_found');
      const base64 = secrets.open(image.userId, image.sealed).toString('base64');
      return { mediaType: image.mediaType, base64 };
    },

    /** Deletes the user's images that no draft or submission refers to. */
    async deleteUnused(tx: Tx, userId: string) {
      await tx.query(DELETE_UNUSED, [userId]);
    },
  };
}
