export * from './buildWidgetTimeline';
