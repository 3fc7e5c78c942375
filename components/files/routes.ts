export type FileModalRoutes = {
  /** `attachmentId` can also name a draft of an open form. */
  AttachmentViewer: {attachmentId: string; title?: string};
};
