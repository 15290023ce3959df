export async function openCampaigns(app) {
  await app.openTab('settings');
  await app.tapRow(app.t('settings:campaigns'));
  await app.getButton(app.t('campaigns:form.title')).waitFor();
}

export async function chooseChannel(app, channelType) {
  await app.getButton(app.t('campaigns:channel.title')).tap();
  await app.tapRow(app.t(`channelTypes.${channelType}`));
}
