import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { PAGE_MARGIN_INCHES } from "../../domain/print/page";

// iOS rejects with this code when the user closes the print dialog; Android resolves.
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;
// On Android shareAsync can resolve as soon as the receiving app starts, before it has read the file.
const ANDROID_READ_PERIOD_MS = 60_000;

// Android takes its margins from the page's CSS, and iOS from this option, in points.
const MARGIN_PT = PAGE_MARGIN_INCHES * 72;
const MARGINS = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };

const createPdfFileName = (fileName) =>
  `${fileName.replace(/\.pdf$/i, "").replace(RESERVED_FILE_NAME_CHARACTERS, "-")}.pdf`;

const printHtml = async (html) => {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  }
};

export const createPrinter = () => {
  // The PDFs in it are not encrypted.
  const shareDirectory = new Directory(Paths.cache, "shared");
  let deletionTimer = null;

  const deleteSharedFiles = () => {
    clearTimeout(deletionTimer);
    if (shareDirectory.exists) shareDirectory.delete();
  };

  const sharePdf = async ({ html, fileName }) => {
    const file = new File((await printToFileAsync({ html, margins: MARGINS })).uri);
    deleteSharedFiles();
    try {
      shareDirectory.create();
      // The share sheet shows the file's name, and expo-print generates a random one.
      await file.move(new File(shareDirectory, createPdfFileName(fileName)));
      await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
    } catch (error) {
      file.delete();
      deleteSharedFiles();
      throw error;
    }
    if (Platform.OS === "android") {
      deletionTimer = setTimeout(deleteSharedFiles, ANDROID_READ_PERIOD_MS);
    } else {
      deleteSharedFiles();
    }
  };

  // The app may have been killed with the share sheet open.
  deleteSharedFiles();
  return { printHtml, sharePdf };
};
