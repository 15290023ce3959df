import { api } from '../api';

const stagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    createStage: build.mutation({
      query: ({ name }) => ({ url: '/stages', method: 'POST', body: { name } }),
      invalidatesTags: ['Stage', 'Pipeline'],
    }),
    renameStage: build.mutation({
      query: ({ stageId, name }) => ({
        url: `/stages/${stageId}`,
        method: 'PATCH',
        body: { name },
      }),
      invalidatesTags: ['Stage', 'StageEvent'],
    }),
    /** Takes all stages in their new order, which shows at once. */
    reorderStages: build.mutation({
      query: (stages) => ({
        url: '/stages/order',
        method: 'PUT',
        body: { ids: stages.map(({ id }) => id) },
      }),
      invalidatesTags: ['Stage'],
      onQueryStarted(stages, { dispatch, queryFulfilled }) {
        const patch = dispatch(api.util.updateQueryData('listStages', undefined, () => stages));
        queryFulfilled.catch(patch.undo);
      },
    }),
    deleteStage: build.mutation({
      query: ({ stageId, moveToStageId }) => ({
        url: `/stages/${stageId}`,
        method: 'DELETE',
        params: { moveToStageId },
      }),
      invalidatesTags: ['Stage', 'Deal', 'Pipeline'],
    }),
  }),
});

export const {
  useCreateStageMutation,
  useRenameStageMutation,
  useReorderStagesMutation,
  useDeleteStageMutation,
} = stagesApi;
