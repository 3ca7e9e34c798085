import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PAGE_MARGIN_INCHES } from "../../domain/print/page";

// iOS rejects with this code when the user closes the print dialog; Android resolves.
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

// Android takes its margins from the page's CSS, and iOS from this option, in points.
const MARGIN_PT = PAGE_MARGIN_INCHES * 72;
const MARGINS = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };

const createPdfFileName = (fileName) =>
  `${fileName.replace(/\.pdf$/i, "").replace(RESERVED_FILE_NAME_CHARACTERS, "-")}.pdf`;

export const createPrinter = () => ({
  printHtml: async (html) => {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
  sharePdf: async ({ html, fileName }) => {
    const file = new File((await printToFileAsync({ html, margins: MARGINS })).uri);
    try {
      // The share sheet shows the file's name, and expo-print generates a random one.
      await file.move(new File(Paths.cache, createPdfFileName(fileName)), { overwrite: true });
      await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
    } finally {
      // The PDF is not encrypted.
      file.delete();
    }
  },
});
