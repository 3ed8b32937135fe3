import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/profile/Avatar';
import { ColorGrid } from '@/components/profile/ColorGrid';
import { IconGrid } from '@/components/profile/IconGrid';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { IconForm } from '@/hooks/useIconForm';
import { radius, spacing } from '@/theme';

const PREVIEW_SIZE = 104;

interface IconPickerProps {
    form: IconForm;
    onOpenSystemSettings: () => void;
}

export function IconPicker({
    form,
    onOpenSystemSettings,
}: IconPickerProps): ReactNode {
    const { profile, pickedPhoto, uploadProgress } = form;
    const hasPhoto = profile.iconId === null;

    return (
        <Screen
            contentContainerStyle={[
                styles.content,
                form.isSaving && styles.inert,
            ]}
            footer={
                <>
                    <ErrorText message={form.error} />
                    <Button
                        label={
                            uploadProgress === null
                                ? 'Done'
                                : `Uploading ${Math.round(uploadProgress * 100)}%`
                        }
                        isLoading={form.isSaving}
                        isDisabled={form.isPickingPhoto}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <View style={styles.preview}>
                {pickedPhoto ? (
                    <Image
                        accessible
                        accessibilityLabel="Your photo"
                        source={`data:image/jpeg;base64,${pickedPhoto.jpegBase64}`}
                        cachePolicy="none"
                        style={styles.photo}
                    />
                ) : (
                    <Avatar profile={profile} size={PREVIEW_SIZE} />
                )}
                <Button
                    label={hasPhoto ? 'Change photo' : 'Use photo'}
                    icon="image-outline"
                    variant="tinted"
                    size="small"
                    isLoading={form.isPickingPhoto}
                    isDisabled={form.isSaving}
                    onPress={form.pickPhoto}
                />
            </View>
            {form.isPhotoAccessDenied && (
                <Card aria-live="polite">
                    <Row
                        icon="image-off-outline"
                        title="No access to your photos"
                        subtitle="Pick an icon below, or tap to allow photos in your phone’s settings."
                        hasChevron
                        onPress={onOpenSystemSettings}
                    />
                </Card>
            )}
            <ColorGrid
                selectedColor={hasPhoto ? null : profile.iconColor}
                onSelect={form.selectColor}
            />
            <IconGrid
                selectedIconId={profile.iconId}
                color={profile.iconColor}
                onSelect={form.selectIcon}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md },
    // A choice made during a save would be shown but not saved.
    inert: { pointerEvents: 'none' },
    preview: { alignItems: 'center', gap: spacing.xs },
    photo: {
        width: PREVIEW_SIZE,
        height: PREVIEW_SIZE,
        borderRadius: radius.full,
    },
});
