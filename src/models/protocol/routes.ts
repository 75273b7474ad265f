/** The server's routes, and files. Every other path, with or without its query, is a screen. */
export const NOT_A_SCREEN = /^\/(assets|auth|sync|me|health)([/?]|$)|^[^?]*\.\w+(\?|$)/;

export const FILE_ROUTES = {
  lacking: '/sync/files/lacking',
  upload: '/sync/files/upload',
  download: '/sync/files/download',
};
