// Picks photos with the browser's file dialog. expo-image-picker rejects the whole selection
// if one file has no MIME type, which is how some browsers report an iPhone's .HEIC file.

function toAsset(file) {
  return {
    file,
    uri: URL.createObjectURL(file),
    fileName: file.name,
    fileSize: file.size,
  };
}

/** Returns the picked assets, or none if canceled. The dialog cannot enforce a `selectionLimit` above 1. */
export function pickPhotos(selectionLimit) {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*,.heic";
  input.multiple = selectionLimit > 1;
  input.hidden = true;
  // Safari may drop the events of a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose() {
      resolve(Array.from(input.files, toAsset));
      input.remove();
    }
    input.addEventListener("change", handleClose);
    input.addEventListener("cancel", handleClose);
    input.click();
  });
}
