export type FileModalRoutes = {
  AttachmentViewer: {attachmentId: string};
};
