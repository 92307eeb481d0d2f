import { boundariesResource, drawingResource, mapsResource } from '@election-tracker/core/api/maps';
import type { MapInfo } from '@election-tracker/core/map/model';
import type { FastifyInstance } from 'fastify';
import { serveResource } from '../api/resource-route.ts';
import { type Body, prepareBody } from '../publish/body.ts';
import { type Topic, View } from '../store/view.ts';
import type { Tracker } from '../tracker.ts';
import { boundariesTopic, drawingTopic, WHOLE } from './records.ts';

export function mapRoutes(api: FastifyInstance, tracker: Tracker): void {
  const { shelf, store } = tracker;
  const shapes =
    (topicOf: (mapId: string) => Topic<unknown>, isServed: (map: MapInfo) => boolean) =>
    (file: string): Promise<Body> | undefined => {
      const list = shelf.document(mapsResource);
      const map = list?.data.find((entry) => entry.file === file);
      if (map === undefined || !isServed(map)) return undefined;
      const topic = topicOf(map.id);
      return shelf.derive(`${topic.name} ${file}`, async () =>
        prepareBody(JSON.stringify({ ...list, data: await new View(store.db).get(topic, WHOLE) })),
      );
    };
  serveResource(api, tracker, mapsResource, 'live');
  serveResource(
    api,
    tracker,
    drawingResource,
    'immutable',
    shapes(drawingTopic, () => true),
  );
  serveResource(
    api,
    tracker,
    boundariesResource,
    'immutable',
    shapes(boundariesTopic, (map) => map.answersLookups),
  );
}
