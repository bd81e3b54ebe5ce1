// A picked photo while it uploads: its progress, or its failure with a retry.

import { StyleSheet, View } from "react-native";

import { usePhotoUpload } from "../../hooks/usePhotoUpload.js";
import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import Card from "../common/Card.js";
import FieldError from "../common/FieldError.js";
import IconButton from "../common/IconButton.js";
import Photo from "../common/Photo.js";
import TextButton from "../common/TextButton.js";
import Typography from "../common/Typography.js";
import UploadProgress from "./UploadProgress.js";

export default function PhotoUploadRow({ asset, onUploaded, onRemove }) {
  const { progress, error, canRetry, retryUpload } = usePhotoUpload(
    asset,
    onUploaded,
  );
  const name = asset.fileName ?? "New photo";
  return (
    <Card style={styles.row}>
      <Photo
        url={asset.uri}
        tone="neutral"
        icon="image-outline"
        iconSize={24}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <Typography variant="smallStrong" numberOfLines={1}>
          {name}
        </Typography>
        {error ? (
          <FieldError message={error.message} />
        ) : (
          <UploadProgress name={name} progress={progress} />
        )}
        {canRetry && (
          <TextButton
            label="Retry"
            aria-label={`Retry ${name}`}
            icon="refresh"
            onPress={retryUpload}
          />
        )}
      </View>
      <IconButton
        label={`Remove ${name}`}
        icon="close"
        color={palette.muted}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", padding: spacing.sm, paddingRight: 2 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.photo },
  details: { flex: 1, marginLeft: spacing.md },
});
