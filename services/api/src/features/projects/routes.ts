import { createRoute } from '@hono/zod-openapi';
import { projectChangeSchema, projectListSchema, projectSchema } from '@sitecairn/contracts';
import { type App, emptyReply, idParams, jsonBody, jsonReply } from '../../http/routing';
import type { Services } from '../../services';
import { listProjects, removeProject, saveProject } from './projects';

export function projectRoutes(app: App, services: Services): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/projects',
      summary: 'List projects',
      responses: jsonReply(projectListSchema),
    }),
    async (c) => c.json({ projects: await listProjects(services.db, c.var.account.id) }, 200),
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/projects/{id}',
      summary: 'Create or rename a project',
      request: { params: idParams, body: jsonBody(projectChangeSchema) },
      responses: jsonReply(projectSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(
        await saveProject(services, c.var.account.id, id, c.req.valid('json').name),
        200,
      );
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/projects/{id}',
      summary: 'Remove a project, keeping its media',
      request: { params: idParams },
      responses: emptyReply,
    }),
    async (c) => {
      await removeProject(services, c.var.account.id, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );
}
