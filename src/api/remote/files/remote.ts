import type {
  LackingReply,
  LackingRequest,
  PackedFile,
  UploadReply,
} from '../../../models/protocol/files';

/** One account's files on its server. Replies have been checked, and a failure is a UserError. */
export interface FileRemote {
  lacking(request: LackingRequest): Promise<LackingReply>;
  upload(files: PackedFile[], seen: string | undefined): Promise<UploadReply>;
  /** The first of them, as many as make a pack. One that the server lacks is empty. */
  download(hashes: string[]): Promise<PackedFile[]>;
}
