import type { ReactNode } from 'react';

import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { ReminderTimeRow } from '@/components/notifications/ReminderTimeRow';
import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Row';
import type { NotificationSettingsState } from '@/hooks/useNotificationSettings';

export function NotificationSettings({
    settings,
}: {
    settings: NotificationSettingsState;
}): ReactNode {
    const { isOn, permission, isReminderOn } = settings;
    return (
        <RowGroup>
            <SwitchRow
                icon={isOn ? 'bell-outline' : 'bell-off-outline'}
                title="Notifications"
                isOn={isOn}
                onChange={settings.setIsOn}
            />
            {isOn && permission === 'denied' && (
                <PermissionNotice
                    message="Notifications for Daymedal are turned off in your phone’s settings."
                    actionLabel="Open Settings"
                    onPress={settings.openSystemSettings}
                />
            )}
            {isOn && permission === 'requestable' && (
                <PermissionNotice
                    message="Daymedal needs your permission to notify you on this phone."
                    actionLabel="Allow notifications"
                    onPress={settings.requestPermission}
                />
            )}
            {isOn && (
                <SwitchRow
                    icon="alarm"
                    title="Daily reminder"
                    subtitle={
                        isReminderOn ? 'Only if you haven’t played' : undefined
                    }
                    isOn={isReminderOn}
                    onChange={settings.setIsReminderOn}
                />
            )}
            {isOn && isReminderOn && (
                <ReminderTimeRow
                    timePicker={settings.timePicker}
                    time={settings.reminderTime}
                    onChange={settings.setReminderTime}
                />
            )}
        </RowGroup>
    );
}
