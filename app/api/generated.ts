// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'board',
  'auth',
  'push',
  'stores',
  'rules',
  'timezones',
  'questions',
  'users',
  'roster_template',
  'roster',
  'reports',
  'report_delivery',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ['health'],
      }),
      getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
        query: (queryArg) => ({
          url: `/board`,
          params: {
            store: queryArg.store,
          },
        }),
        providesTags: ['board'],
      }),
      createUp: build.mutation<CreateUpApiResponse, CreateUpApiArg>({
        query: (queryArg) => ({
          url: `/ups`,
          method: 'POST',
          body: queryArg.upCreate,
        }),
        invalidatesTags: ['board'],
      }),
      listUps: build.query<ListUpsApiResponse, ListUpsApiArg>({
        query: (queryArg) => ({
          url: `/ups`,
          params: {
            store: queryArg.store,
            rep_id: queryArg.repId,
            date: queryArg.date,
            state: queryArg.state,
            accepted_only: queryArg.acceptedOnly,
            search: queryArg.search,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['board'],
      }),
      updateUp: build.mutation<UpdateUpApiResponse, UpdateUpApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}`,
          method: 'PATCH',
          body: queryArg.upUpdate,
        }),
        invalidatesTags: ['board'],
      }),
      getUp: build.query<GetUpApiResponse, GetUpApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}`,
        }),
        providesTags: ['board'],
      }),
      acceptUp: build.mutation<AcceptUpApiResponse, AcceptUpApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/accept`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['board'],
      }),
      finishUp: build.mutation<FinishUpApiResponse, FinishUpApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/finish`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['board'],
      }),
      deferOutcome: build.mutation<DeferOutcomeApiResponse, DeferOutcomeApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/defer-outcome`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['board'],
      }),
      cancelUp: build.mutation<CancelUpApiResponse, CancelUpApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/cancel`,
          method: 'POST',
          body: queryArg.upCancelRequest,
        }),
        invalidatesTags: ['board'],
      }),
      reassignUp: build.mutation<ReassignUpApiResponse, ReassignUpApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/reassign`,
          method: 'POST',
          body: queryArg.upReassignRequest,
        }),
        invalidatesTags: ['board'],
      }),
      offerUpAgain: build.mutation<OfferUpAgainApiResponse, OfferUpAgainApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/offer-again`,
          method: 'POST',
        }),
        invalidatesTags: ['board'],
      }),
      sendUpToRotation: build.mutation<SendUpToRotationApiResponse, SendUpToRotationApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/send-to-rotation`,
          method: 'POST',
        }),
        invalidatesTags: ['board'],
      }),
      markUpUnserved: build.mutation<MarkUpUnservedApiResponse, MarkUpUnservedApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/mark-unserved`,
          method: 'POST',
        }),
        invalidatesTags: ['board'],
      }),
      submitOutcome: build.mutation<SubmitOutcomeApiResponse, SubmitOutcomeApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/outcome`,
          method: 'POST',
          body: queryArg.outcomeCreate,
        }),
        invalidatesTags: ['board'],
      }),
      correctOutcome: build.mutation<CorrectOutcomeApiResponse, CorrectOutcomeApiArg>({
        query: (queryArg) => ({
          url: `/ups/${encodeURIComponent(String(queryArg.upId))}/correct-outcome`,
          method: 'POST',
          body: queryArg.outcomeCorrection,
        }),
        invalidatesTags: ['board'],
      }),
      getRepResults: build.query<GetRepResultsApiResponse, GetRepResultsApiArg>({
        query: (queryArg) => ({
          url: `/reps/${encodeURIComponent(String(queryArg.repId))}/results`,
          params: {
            store: queryArg.store,
          },
        }),
        providesTags: ['board'],
      }),
      checkIn: build.mutation<CheckInApiResponse, CheckInApiArg>({
        query: (queryArg) => ({
          url: `/queue/check-in`,
          method: 'POST',
          body: queryArg.queueRequest,
        }),
        invalidatesTags: ['board'],
      }),
      checkOut: build.mutation<CheckOutApiResponse, CheckOutApiArg>({
        query: (queryArg) => ({
          url: `/queue/check-out`,
          method: 'POST',
          body: queryArg.queueRequest,
        }),
        invalidatesTags: ['board'],
      }),
      takeBreak: build.mutation<TakeBreakApiResponse, TakeBreakApiArg>({
        query: (queryArg) => ({
          url: `/queue/break`,
          method: 'POST',
          body: queryArg.queueRequest,
        }),
        invalidatesTags: ['board'],
      }),
      removeRep: build.mutation<RemoveRepApiResponse, RemoveRepApiArg>({
        query: (queryArg) => ({
          url: `/queue/remove`,
          method: 'POST',
          body: queryArg.queueRemoveRequest,
        }),
        invalidatesTags: ['board'],
      }),
      reorderQueue: build.mutation<ReorderQueueApiResponse, ReorderQueueApiArg>({
        query: (queryArg) => ({
          url: `/queue/order`,
          method: 'PATCH',
          body: queryArg.queueOrderUpdate,
        }),
        invalidatesTags: ['board'],
      }),
      listQueueEvents: build.query<ListQueueEventsApiResponse, ListQueueEventsApiArg>({
        query: (queryArg) => ({
          url: `/queue/events`,
          params: {
            store: queryArg.store,
            date: queryArg.date,
            rep_id: queryArg.repId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['board'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: 'POST',
          body: queryArg.passwordChangeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/users/me` }),
        providesTags: ['auth'],
      }),
      updatePushToken: build.mutation<UpdatePushTokenApiResponse, UpdatePushTokenApiArg>({
        query: (queryArg) => ({
          url: `/users/me/push-token`,
          method: 'PUT',
          body: queryArg.pushTokenUpdate,
        }),
        invalidatesTags: ['push'],
      }),
      listStores: build.query<ListStoresApiResponse, ListStoresApiArg>({
        query: () => ({ url: `/stores` }),
        providesTags: ['stores'],
      }),
      createStore: build.mutation<CreateStoreApiResponse, CreateStoreApiArg>({
        query: (queryArg) => ({
          url: `/stores`,
          method: 'POST',
          body: queryArg.storeCreate,
        }),
        invalidatesTags: ['stores'],
      }),
      updateStore: build.mutation<UpdateStoreApiResponse, UpdateStoreApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}`,
          method: 'PATCH',
          body: queryArg.storeUpdate,
        }),
        invalidatesTags: ['stores', 'rules', 'board'],
      }),
      listRegions: build.query<ListRegionsApiResponse, ListRegionsApiArg>({
        query: () => ({ url: `/regions` }),
        providesTags: ['stores'],
      }),
      createRegion: build.mutation<CreateRegionApiResponse, CreateRegionApiArg>({
        query: (queryArg) => ({
          url: `/regions`,
          method: 'POST',
          body: queryArg.regionWrite,
        }),
        invalidatesTags: ['stores'],
      }),
      renameRegion: build.mutation<RenameRegionApiResponse, RenameRegionApiArg>({
        query: (queryArg) => ({
          url: `/regions/${encodeURIComponent(String(queryArg.regionId))}`,
          method: 'PATCH',
          body: queryArg.regionWrite,
        }),
        invalidatesTags: ['stores'],
      }),
      listTimezones: build.query<ListTimezonesApiResponse, ListTimezonesApiArg>({
        query: () => ({ url: `/timezones` }),
        providesTags: ['timezones'],
      }),
      getRules: build.query<GetRulesApiResponse, GetRulesApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/rules`,
        }),
        providesTags: ['rules'],
      }),
      updateRules: build.mutation<UpdateRulesApiResponse, UpdateRulesApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/rules`,
          method: 'PATCH',
          body: queryArg.rulesUpdate,
        }),
        invalidatesTags: ['rules', 'stores', 'board'],
      }),
      copySettings: build.mutation<CopySettingsApiResponse, CopySettingsApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/copy-settings`,
          method: 'POST',
          body: queryArg.settingsCopy,
        }),
        invalidatesTags: ['rules', 'questions', 'board'],
      }),
      listQuestions: build.query<ListQuestionsApiResponse, ListQuestionsApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/questions`,
        }),
        providesTags: ['questions'],
      }),
      createQuestion: build.mutation<CreateQuestionApiResponse, CreateQuestionApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/questions`,
          method: 'POST',
          body: queryArg.questionCreate,
        }),
        invalidatesTags: ['questions'],
      }),
      reorderQuestions: build.mutation<ReorderQuestionsApiResponse, ReorderQuestionsApiArg>({
        query: (queryArg) => ({
          url: `/stores/${encodeURIComponent(String(queryArg.storeId))}/questions/order`,
          method: 'PUT',
          body: queryArg.questionOrder,
        }),
        invalidatesTags: ['questions'],
      }),
      updateQuestion: build.mutation<UpdateQuestionApiResponse, UpdateQuestionApiArg>({
        query: (queryArg) => ({
          url: `/questions/${encodeURIComponent(String(queryArg.questionId))}`,
          method: 'PATCH',
          body: queryArg.questionUpdate,
        }),
        invalidatesTags: ['questions'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            search: queryArg.search,
            role: queryArg.role,
            store: queryArg.store,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['users'],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          method: 'POST',
          body: queryArg.userCreate,
        }),
        invalidatesTags: ['users', 'board'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PATCH',
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ['users', 'auth', 'board'],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/reset-password`,
          method: 'POST',
        }),
        invalidatesTags: ['users'],
      }),
      getRosterTemplate: build.query<GetRosterTemplateApiResponse, GetRosterTemplateApiArg>({
        query: () => ({ url: `/roster/template` }),
        providesTags: ['roster_template'],
      }),
      previewRoster: build.mutation<PreviewRosterApiResponse, PreviewRosterApiArg>({
        query: (queryArg) => ({
          url: `/roster/preview`,
          method: 'POST',
          body: queryArg.rosterUpload,
        }),
        invalidatesTags: ['roster'],
      }),
      importRoster: build.mutation<ImportRosterApiResponse, ImportRosterApiArg>({
        query: (queryArg) => ({
          url: `/roster/import`,
          method: 'POST',
          body: queryArg.rosterImport,
        }),
        invalidatesTags: ['users', 'stores', 'board'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['reports'],
      }),
      getReportTraffic: build.query<GetReportTrafficApiResponse, GetReportTrafficApiArg>({
        query: (queryArg) => ({
          url: `/reports/traffic`,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['reports'],
      }),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/export`,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
            from: queryArg['from'],
            to: queryArg.to,
            content: queryArg.content,
          },
        }),
        providesTags: ['reports'],
      }),
      listReportScopes: build.query<ListReportScopesApiResponse, ListReportScopesApiArg>({
        query: () => ({ url: `/reports/scopes` }),
        providesTags: ['reports'],
      }),
      getReportSettings: build.query<GetReportSettingsApiResponse, GetReportSettingsApiArg>({
        query: (queryArg) => ({
          url: `/reports/settings`,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
          },
        }),
        providesTags: ['report_delivery'],
      }),
      updateReportSettings: build.mutation<UpdateReportSettingsApiResponse, UpdateReportSettingsApiArg>({
        query: (queryArg) => ({
          url: `/reports/settings`,
          method: 'PUT',
          body: queryArg.reportSettingsUpdate,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
          },
        }),
        invalidatesTags: ['report_delivery', 'rules'],
      }),
      listReportRecipients: build.query<ListReportRecipientsApiResponse, ListReportRecipientsApiArg>({
        query: (queryArg) => ({
          url: `/reports/recipients`,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
          },
        }),
        providesTags: ['report_delivery'],
      }),
      sendReport: build.mutation<SendReportApiResponse, SendReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/send`,
          method: 'POST',
          body: queryArg.reportRunCreate,
        }),
        invalidatesTags: ['report_delivery'],
      }),
      listReportRuns: build.query<ListReportRunsApiResponse, ListReportRunsApiArg>({
        query: (queryArg) => ({
          url: `/reports/runs`,
          params: {
            scope: queryArg.scope,
            scope_id: queryArg.scopeId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['report_delivery'],
      }),
      retryReportRun: build.mutation<RetryReportRunApiResponse, RetryReportRunApiArg>({
        query: (queryArg) => ({
          url: `/reports/runs/${encodeURIComponent(String(queryArg.runId))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['report_delivery'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthRead;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ HealthRead;
export type GetReadinessApiArg = void;
export type GetBoardApiResponse = /** status 200 Successful Response */ BoardRead;
export type GetBoardApiArg = {
  store: string;
};
export type CreateUpApiResponse = /** status 200 Successful Response */ UpRead;
export type CreateUpApiArg = {
  upCreate: UpCreate;
};
export type ListUpsApiResponse = /** status 200 Successful Response */ UpPage;
export type ListUpsApiArg = {
  store: string;
  repId?: string | null;
  date?: string | null;
  state?: UpState | null;
  /** Only the visits that a be-back can be linked to. */
  acceptedOnly?: boolean;
  /** Words to find in the customer label or the notes. */
  search?: string;
  cursor?: string | null;
};
export type UpdateUpApiResponse = /** status 200 Successful Response */ UpRead;
export type UpdateUpApiArg = {
  upId: string;
  upUpdate: UpUpdate;
};
export type GetUpApiResponse = /** status 200 Successful Response */ UpDetailRead;
export type GetUpApiArg = {
  upId: string;
};
export type AcceptUpApiResponse = /** status 200 Successful Response */ UpRead;
export type AcceptUpApiArg = {
  upId: string;
  body: UpStepRequest | null;
};
export type FinishUpApiResponse = /** status 200 Successful Response */ UpRead;
export type FinishUpApiArg = {
  upId: string;
  body: UpStepRequest | null;
};
export type DeferOutcomeApiResponse = /** status 200 Successful Response */ UpRead;
export type DeferOutcomeApiArg = {
  upId: string;
  body: UpStepRequest | null;
};
export type CancelUpApiResponse = /** status 200 Successful Response */ UpRead;
export type CancelUpApiArg = {
  upId: string;
  upCancelRequest: UpCancelRequest;
};
export type ReassignUpApiResponse = /** status 200 Successful Response */ UpRead;
export type ReassignUpApiArg = {
  upId: string;
  upReassignRequest: UpReassignRequest;
};
export type OfferUpAgainApiResponse = /** status 200 Successful Response */ UpRead;
export type OfferUpAgainApiArg = {
  upId: string;
};
export type SendUpToRotationApiResponse = /** status 200 Successful Response */ UpRead;
export type SendUpToRotationApiArg = {
  upId: string;
};
export type MarkUpUnservedApiResponse = /** status 200 Successful Response */ UpRead;
export type MarkUpUnservedApiArg = {
  upId: string;
};
export type SubmitOutcomeApiResponse = /** status 200 Successful Response */ UpRead;
export type SubmitOutcomeApiArg = {
  upId: string;
  outcomeCreate: OutcomeCreate;
};
export type CorrectOutcomeApiResponse = /** status 200 Successful Response */ UpRead;
export type CorrectOutcomeApiArg = {
  upId: string;
  outcomeCorrection: OutcomeCorrection;
};
export type GetRepResultsApiResponse = /** status 200 Successful Response */ RepResultsRead;
export type GetRepResultsApiArg = {
  repId: string;
  store: string;
};
export type CheckInApiResponse = /** status 200 Successful Response */ RepStatusRead;
export type CheckInApiArg = {
  queueRequest: QueueRequest;
};
export type CheckOutApiResponse = /** status 200 Successful Response */ RepStatusRead;
export type CheckOutApiArg = {
  queueRequest: QueueRequest;
};
export type TakeBreakApiResponse = /** status 200 Successful Response */ RepStatusRead;
export type TakeBreakApiArg = {
  queueRequest: QueueRequest;
};
export type RemoveRepApiResponse = /** status 200 Successful Response */ RepStatusRead;
export type RemoveRepApiArg = {
  queueRemoveRequest: QueueRemoveRequest;
};
export type ReorderQueueApiResponse = /** status 200 Successful Response */ RepStatusRead[];
export type ReorderQueueApiArg = {
  queueOrderUpdate: QueueOrderUpdate;
};
export type ListQueueEventsApiResponse = /** status 200 Successful Response */ QueueEventPage;
export type ListQueueEventsApiArg = {
  store: string;
  date?: string | null;
  repId?: string | null;
  cursor?: string | null;
};
export type SignInApiResponse = /** status 200 Successful Response */ SessionRead;
export type SignInApiArg = {
  loginRequest: LoginRequest;
};
export type ChangePasswordApiResponse = /** status 200 Successful Response */ SessionRead;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequest;
};
export type RefreshSessionApiResponse = /** status 200 Successful Response */ SessionRead;
export type RefreshSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type GetCurrentUserApiResponse = /** status 200 Successful Response */ UserRead;
export type GetCurrentUserApiArg = void;
export type UpdatePushTokenApiResponse = unknown;
export type UpdatePushTokenApiArg = {
  pushTokenUpdate: PushTokenUpdate;
};
export type ListStoresApiResponse = /** status 200 Successful Response */ StoreRead[];
export type ListStoresApiArg = void;
export type CreateStoreApiResponse = /** status 200 Successful Response */ StoreRead;
export type CreateStoreApiArg = {
  storeCreate: StoreCreate;
};
export type UpdateStoreApiResponse = /** status 200 Successful Response */ StoreRead;
export type UpdateStoreApiArg = {
  storeId: string;
  storeUpdate: StoreUpdate;
};
export type ListRegionsApiResponse = /** status 200 Successful Response */ RegionRead[];
export type ListRegionsApiArg = void;
export type CreateRegionApiResponse = /** status 200 Successful Response */ RegionRead;
export type CreateRegionApiArg = {
  regionWrite: RegionWrite;
};
export type RenameRegionApiResponse = /** status 200 Successful Response */ RegionRead;
export type RenameRegionApiArg = {
  regionId: string;
  regionWrite: RegionWrite;
};
export type ListTimezonesApiResponse = /** status 200 Successful Response */ TimezoneRead[];
export type ListTimezonesApiArg = void;
export type GetRulesApiResponse = /** status 200 Successful Response */ RulesRead;
export type GetRulesApiArg = {
  storeId: string;
};
export type UpdateRulesApiResponse = /** status 200 Successful Response */ RulesRead;
export type UpdateRulesApiArg = {
  storeId: string;
  rulesUpdate: RulesUpdate;
};
export type CopySettingsApiResponse = unknown;
export type CopySettingsApiArg = {
  storeId: string;
  settingsCopy: SettingsCopy;
};
export type ListQuestionsApiResponse = /** status 200 Successful Response */ QuestionRead[];
export type ListQuestionsApiArg = {
  storeId: string;
};
export type CreateQuestionApiResponse = /** status 200 Successful Response */ QuestionRead;
export type CreateQuestionApiArg = {
  storeId: string;
  questionCreate: QuestionCreate;
};
export type ReorderQuestionsApiResponse = unknown;
export type ReorderQuestionsApiArg = {
  storeId: string;
  questionOrder: QuestionOrder;
};
export type UpdateQuestionApiResponse = /** status 200 Successful Response */ QuestionRead;
export type UpdateQuestionApiArg = {
  questionId: string;
  questionUpdate: QuestionUpdate;
};
export type ListUsersApiResponse = /** status 200 Successful Response */ UserPage;
export type ListUsersApiArg = {
  /** Words to find in the name, the login or the e-mail address. */
  search?: string;
  role?: Role | null;
  store?: string | null;
  cursor?: string | null;
};
export type CreateUserApiResponse = /** status 200 Successful Response */ UserCredentialsRead;
export type CreateUserApiArg = {
  userCreate: UserCreate;
};
export type UpdateUserApiResponse = /** status 200 Successful Response */ UserRead;
export type UpdateUserApiArg = {
  userId: string;
  userUpdate: UserUpdate;
};
export type ResetPasswordApiResponse = /** status 200 Successful Response */ UserCredentialsRead;
export type ResetPasswordApiArg = {
  userId: string;
};
export type GetRosterTemplateApiResponse = /** status 200 Successful Response */ TextFileRead;
export type GetRosterTemplateApiArg = void;
export type PreviewRosterApiResponse = /** status 200 Successful Response */ RosterPreviewRead;
export type PreviewRosterApiArg = {
  rosterUpload: RosterUpload;
};
export type ImportRosterApiResponse = /** status 200 Successful Response */ RosterResultRead;
export type ImportRosterApiArg = {
  rosterImport: RosterImport;
};
export type GetReportApiResponse = /** status 200 Successful Response */ Report;
export type GetReportApiArg = {
  scope: ScopeType;
  scopeId: string;
  from: string;
  /** Inclusive. A report covers up to 366 days. */
  to: string;
};
export type GetReportTrafficApiResponse = /** status 200 Successful Response */ Traffic;
export type GetReportTrafficApiArg = {
  scope: ScopeType;
  scopeId: string;
  from: string;
  /** Inclusive. A report covers up to 366 days. */
  to: string;
};
export type ExportReportApiResponse = unknown;
export type ExportReportApiArg = {
  scope: ScopeType;
  scopeId: string;
  from: string;
  /** Inclusive. A report covers up to 366 days. */
  to: string;
  content?: 'tables' | 'visits';
};
export type ListReportScopesApiResponse = /** status 200 Successful Response */ ReportScopeRead[];
export type ListReportScopesApiArg = void;
export type GetReportSettingsApiResponse = /** status 200 Successful Response */ ReportSettingsRead;
export type GetReportSettingsApiArg = {
  scope: ScopeType;
  scopeId: string;
};
export type UpdateReportSettingsApiResponse = /** status 200 Successful Response */ ReportSettingsRead;
export type UpdateReportSettingsApiArg = {
  scope: ScopeType;
  scopeId: string;
  reportSettingsUpdate: ReportSettingsUpdate;
};
export type ListReportRecipientsApiResponse = /** status 200 Successful Response */ string[];
export type ListReportRecipientsApiArg = {
  scope: ScopeType;
  scopeId: string;
};
export type SendReportApiResponse = /** status 200 Successful Response */ ReportRunRead;
export type SendReportApiArg = {
  reportRunCreate: ReportRunCreate;
};
export type ListReportRunsApiResponse = /** status 200 Successful Response */ ReportRunPage;
export type ListReportRunsApiArg = {
  scope: ScopeType;
  scopeId: string;
  cursor?: string | null;
};
export type RetryReportRunApiResponse = /** status 200 Successful Response */ ReportRunRead;
export type RetryReportRunApiArg = {
  runId: string;
};
export type HealthRead = {
  status: 'ok';
};
export type ErrorRead = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type RepState = 'off' | 'available' | 'pending_accept' | 'with_customer' | 'awaiting_outcome' | 'break';
export type BoardRepRead = {
  user_id: string;
  display_name: string;
  state: RepState;
  state_changed_at: string;
  queue_position: number | null;
  checked_in_at: string | null;
  last_up_at: string | null;
  current_up_id: string | null;
  accept_deadline_at: string | null;
  pending_outcome_count: number;
  customers_ahead_count: number | null;
  /** Set while available; the rep is idle from then on. */
  idle_threshold_at: string | null;
  is_eligible: boolean;
  /** Available, but passed over until an outcome is logged. */
  is_blocked: boolean;
  /** Busy with a visit that did not consume the turn. */
  is_turn_held: boolean;
};
export type VisitType = 'walk_in' | 'be_back' | 'appointment';
export type UpState = 'unassigned' | 'pending' | 'accepted' | 'finished' | 'outcome_logged' | 'cancelled' | 'unserved';
export type QuestionType = 'yes_no' | 'single_choice' | 'number';
export type QuestionSnapshot = {
  id: string;
  label: string;
  type: QuestionType;
  options: string[];
  required: boolean;
  counts_as_sold_value: string | null;
};
export type UpRead = {
  id: string;
  store_id: string;
  visit_type: VisitType;
  state: UpState;
  logged_by: string;
  customer_label: string | null;
  note: string | null;
  rep_note: string | null;
  original_up_id: string | null;
  assigned_rep_id: string | null;
  requested_rep_id: string | null;
  reserved_rep_id: string | null;
  skipped_rep_ids: string[];
  consumed_turn: boolean;
  business_date: string;
  created_at: string;
  assigned_at: string | null;
  accept_deadline_at: string | null;
  accepted_at: string | null;
  finished_at: string | null;
  /** Empty until the visit has finished. */
  question_snapshot: QuestionSnapshot[];
  is_sold: boolean | null;
  /** True while the up waits after a skip. */
  needs_manager: boolean;
};
export type VisitTypeCounts = {
  walk_in: number;
  be_back: number;
  appointment: number;
};
export type ResultCounts = {
  traffic_count: number;
  outcome_count: number;
  sold_count: number;
  pending_outcome_count: number;
  closing_percentage: number | null;
};
export type BoardRead = {
  store_id: string;
  version: number;
  business_date: string;
  timezone: string;
  accept_timeout_s: number;
  block_on_pending_outcome: boolean;
  next_rep_id: string | null;
  /** The queue in order, then the other reps by name. */
  reps: BoardRepRead[];
  /** The open ups that the caller may see, oldest first. */
  ups: UpRead[];
  waiting_count: number;
  /** The calling rep's newest finished ups without an outcome. */
  pending_outcomes: UpRead[];
  visit_type_counts: VisitTypeCounts;
  /** Today: a rep's own, a manager's store, null for a display. */
  results: ResultCounts | null;
  /** The latest skip or manager action on the calling rep's turn. */
  notice_event_id: string | null;
};
export type UpCreate = {
  /** Generated by the client. A retry with the same id returns the same up. */
  id: string;
  store_id: string;
  visit_type: VisitType;
  note?: string | null;
  customer_label?: string | null;
  original_up_id?: string | null;
  requested_rep_id?: string | null;
};
export type AnswerRead = {
  question_id: string;
  value: string;
};
export type UpDetailRead = {
  id: string;
  store_id: string;
  visit_type: VisitType;
  state: UpState;
  logged_by: string;
  customer_label: string | null;
  note: string | null;
  rep_note: string | null;
  original_up_id: string | null;
  assigned_rep_id: string | null;
  requested_rep_id: string | null;
  reserved_rep_id: string | null;
  skipped_rep_ids: string[];
  consumed_turn: boolean;
  business_date: string;
  created_at: string;
  assigned_at: string | null;
  accept_deadline_at: string | null;
  accepted_at: string | null;
  finished_at: string | null;
  /** Empty until the visit has finished. */
  question_snapshot: QuestionSnapshot[];
  is_sold: boolean | null;
  assigned_rep_name: string | null;
  answers: AnswerRead[];
  /** True while the up waits after a skip. */
  needs_manager: boolean;
};
export type UpPage = {
  items: UpDetailRead[];
  /** Pass as `cursor` to get the next page. Null on the last page. */
  next_cursor: string | null;
};
export type UpUpdate = {
  customer_label?: string | null;
  rep_note?: string | null;
};
export type UpStepRequest = {
  /** The rep for whom a manager acts. 409 if the up has moved on. */
  rep_id?: string | null;
};
export type UpCancelRequest = {
  reason: string;
};
export type UpReassignRequest = {
  rep_id: string;
  reason: string;
};
export type Answer = {
  question_id: string;
  /** "yes", "no", one of the options, or a decimal number. */
  value: string;
};
export type OutcomeCreate = {
  answers: Answer[];
};
export type OutcomeCorrection = {
  answers: Answer[];
  reason: string;
};
export type RepResultsRead = {
  rep_id: string;
  display_name: string;
  day: ResultCounts;
  week: ResultCounts;
  month: ResultCounts;
};
export type RepStatusRead = {
  user_id: string;
  store_id: string;
  state: RepState;
  queue_position: number | null;
};
export type QueueRequest = {
  store_id: string;
  /** The rep for whom a manager acts. */
  rep_id?: string | null;
};
export type QueueRemoveRequest = {
  store_id: string;
  rep_id: string;
  reason: string;
};
export type QueueOrderUpdate = {
  store_id: string;
  /** The complete new order. */
  rep_ids: string[];
  reason: string;
};
export type EventKind =
  | 'check_in'
  | 'check_out'
  | 'break'
  | 'reorder'
  | 'remove'
  | 'midnight_reset'
  | 'arrive'
  | 'assign'
  | 'skip'
  | 'accept'
  | 'edit_details'
  | 'finish'
  | 'defer_outcome'
  | 'outcome'
  | 'correct_outcome'
  | 'offer_again'
  | 'send_to_rotation'
  | 'reassign'
  | 'cancel'
  | 'unserved';
export type QueueEventRead = {
  id: string;
  store_id: string;
  kind: EventKind;
  at: string;
  business_date: string;
  /** Null when the server acted; for a skip, that means a timeout. */
  actor_id: string | null;
  actor_name: string | null;
  rep_id: string | null;
  rep_name: string | null;
  reason: string | null;
  position_before: number | null;
  position_after: number | null;
  /** The caller's own position, when the order changed. */
  viewer_position_before: number | null;
  viewer_position_after: number | null;
  up_id: string | null;
  visit_type: VisitType | null;
  customer_label: string | null;
  is_sold: boolean | null;
};
export type QueueEventPage = {
  items: QueueEventRead[];
  /** Pass as `cursor` to get the next page. Null on the last page. */
  next_cursor: string | null;
};
export type Role = 'rep' | 'store_manager' | 'regional' | 'corporate' | 'display';
export type UserRead = {
  id: string;
  org_id: string;
  auth_subject: string;
  display_name: string;
  email: string | null;
  role: Role;
  store_ids: string[];
  region_ids: string[];
  disabled: boolean;
  must_change_password: boolean;
};
export type SessionRead = {
  access_token: string;
  refresh_token: string;
  user: UserRead;
};
export type LoginRequest = {
  auth_subject: string;
  password: string;
};
export type PasswordChangeRequest = {
  current_password: string;
  new_password: string;
};
export type RefreshTokenRequest = {
  refresh_token: string;
};
export type PushTokenUpdate = {
  /** Null unregisters the device. */
  token: string | null;
};
export type StoreRead = {
  id: string;
  name: string;
  timezone: string;
  region_id: string | null;
  region_name: string | null;
  active: boolean;
};
export type StoreCreate = {
  name: string;
  timezone: string;
  region_id?: string | null;
};
export type StoreUpdate = {
  name?: string | null;
  timezone?: string | null;
  /** Null takes the store out of its region. */
  region_id?: string | null;
  active?: boolean | null;
};
export type RegionRead = {
  id: string;
  name: string;
};
export type RegionWrite = {
  name: string;
};
export type TimezoneRead = {
  name: string;
  country: string;
  area: string;
};
export type RulesRead = {
  accept_timeout_s: number;
  beback_to_original: boolean;
  appointment_consumes_turn: boolean;
  block_on_pending_outcome: boolean;
  idle_alert_min: number;
  store_id: string;
  timezone: string;
  report_recipients: string[];
  daily_send_time: string;
};
export type RulesUpdate = {
  accept_timeout_s?: number | null;
  beback_to_original?: boolean | null;
  appointment_consumes_turn?: boolean | null;
  block_on_pending_outcome?: boolean | null;
  idle_alert_min?: number | null;
  timezone?: string | null;
  report_recipients?: string[] | null;
  daily_send_time?: string | null;
};
export type SettingsCopy = {
  /** The stores that receive the settings. */
  store_ids: string[];
};
export type QuestionRead = {
  id: string;
  store_id: string;
  label: string;
  type: QuestionType;
  options: string[];
  required: boolean;
  counts_as_sold_value: string | null;
  sort: number;
  active: boolean;
};
export type QuestionCreate = {
  label: string;
  type: QuestionType;
  options?: string[];
  required?: boolean;
  /** A value makes this the question that decides a sale. */
  counts_as_sold_value?: string | null;
  active?: boolean;
};
export type QuestionOrder = {
  /** Every active question. */
  question_ids: string[];
};
export type QuestionUpdate = {
  label?: string | null;
  type?: QuestionType | null;
  options?: string[] | null;
  required?: boolean | null;
  /** A value makes this the question that decides a sale. */
  counts_as_sold_value?: string | null;
  active?: boolean | null;
};
export type UserPage = {
  items: UserRead[];
  /** Pass as `cursor` to get the next page. Null on the last page. */
  next_cursor: string | null;
};
export type UserCredentialsRead = {
  id: string;
  org_id: string;
  auth_subject: string;
  display_name: string;
  email: string | null;
  role: Role;
  store_ids: string[];
  region_ids: string[];
  disabled: boolean;
  must_change_password: boolean;
  temporary_password: string;
};
export type UserCreate = {
  auth_subject: string;
  display_name: string;
  email?: string | null;
  role: Role;
  store_ids?: string[];
  region_ids?: string[];
};
export type UserUpdate = {
  auth_subject?: string | null;
  display_name?: string | null;
  /** Null removes the address. */
  email?: string | null;
  role?: Role | null;
  store_ids?: string[] | null;
  region_ids?: string[] | null;
  disabled?: boolean | null;
};
export type TextFileRead = {
  file_name: string;
  content: string;
};
export type RosterRowStatus = 'new' | 'existing' | 'error';
export type RosterRowRead = {
  row_number: number;
  status: RosterRowStatus;
  display_name: string;
  auth_subject: string;
  role: Role | null;
  /** The user's stores or regions. */
  assignment_names: string[];
  error: string | null;
};
export type RosterStoreRead = {
  name: string;
  region_name: string | null;
  /** False for an existing store that the import puts into a region. */
  is_new: boolean;
};
export type RosterPreviewRead = {
  rows: RosterRowRead[];
  stores: RosterStoreRead[];
  new_region_names: string[];
  /** The existing users whom `reissue_passwords` would affect. */
  reissuable_count: number;
};
export type RosterUpload = {
  file: string;
};
export type RosterResultRead = {
  created_user_count: number;
  created_store_count: number;
  password_count: number;
  passwords_file: TextFileRead | null;
};
export type RosterImport = {
  file: string;
  /** Of the stores that the import creates. */
  timezone?: string | null;
  /** Also replace the temporary passwords of the file's users who have not chosen their own. */
  reissue_passwords?: boolean;
};
export type TrafficBucket = {
  walk_in_count: number;
  be_back_count: number;
  appointment_count: number;
  start_date: string;
  end_date: string;
  hour: number | null;
  traffic_count: number;
};
export type ScopeType = 'store' | 'region' | 'org';
export type ReportPeriod = 'day' | 'week' | 'month' | 'custom';
export type ReportCounts = {
  walk_in_count: number;
  be_back_count: number;
  appointment_count: number;
  traffic_count: number;
  outcome_count: number;
  sold_count: number;
  pending_outcome_count: number;
  closing_percentage: number | null;
};
export type PeriodComparison = {
  from_date: string;
  to_date: string;
  totals: ResultCounts;
  traffic_change_percentage: number | null;
  sold_change_percentage: number | null;
  closing_change_points: number | null;
};
export type VisitTypeResults = {
  traffic_count: number;
  outcome_count: number;
  sold_count: number;
  pending_outcome_count: number;
  visit_type: VisitType;
  closing_percentage: number | null;
};
export type StoreResults = {
  walk_in_count: number;
  be_back_count: number;
  appointment_count: number;
  traffic_count: number;
  outcome_count: number;
  sold_count: number;
  pending_outcome_count: number;
  store_id: string;
  name: string;
  closing_percentage: number | null;
};
export type RepResults = {
  walk_in_count: number;
  be_back_count: number;
  appointment_count: number;
  traffic_count: number;
  outcome_count: number;
  sold_count: number;
  pending_outcome_count: number;
  rep_id: string;
  display_name: string;
  store_id: string;
  closing_percentage: number | null;
};
export type ChoiceCount = {
  value: string;
  count: number;
  percentage: number | null;
};
export type QuestionResults = {
  question_id: string;
  label: string;
  type: QuestionType;
  is_current: boolean;
  answer_count: number;
  choices: ChoiceCount[];
  sum: string | null;
  average: string | null;
};
export type WeekdayHourTraffic = {
  /** 0 is Monday. */
  weekday: number;
  hour: number;
  traffic_count: number;
};
export type RepFairness = {
  walk_in_count: number;
  be_back_count: number;
  appointment_count: number;
  rep_id: string;
  display_name: string;
  floor_hours: number;
  walk_ins_per_hour: number | null;
  skip_count: number;
  median_accept_s: number | null;
  median_visit_s: number | null;
  pending_outcome_count: number;
  manager_move_count: number;
};
export type StoreDetails = {
  questions: QuestionResults[];
  weekday_hours: WeekdayHourTraffic[];
  fairness: RepFairness[];
};
export type Report = {
  bucket_unit: 'hour' | 'day' | 'week';
  traffic_buckets: TrafficBucket[];
  scope: ScopeType;
  scope_id: string;
  scope_name: string;
  period: ReportPeriod;
  from_date: string;
  to_date: string;
  totals: ReportCounts;
  median_accept_s: number | null;
  previous: PeriodComparison;
  visit_types: VisitTypeResults[];
  /** Highest closing percentage first. */
  stores: StoreResults[];
  /** Highest closing percentage first. */
  reps: RepResults[];
  /** Null unless the scope is one store. */
  store_details: StoreDetails | null;
};
export type Traffic = {
  bucket_unit: 'hour' | 'day' | 'week';
  traffic_buckets: TrafficBucket[];
};
export type ReportScopeRead = {
  scope: ScopeType;
  scope_id: string;
  name: string;
  store_count: number;
  /** Of the scope's stores, the time zone in which a day ends last. */
  timezone: string;
};
export type ReportSection =
  'traffic' | 'visit_types' | 'stores' | 'reps' | 'answers' | 'staffing' | 'fairness' | 'visits';
export type ReportSettingsRead = {
  report_recipients: string[];
  daily_send_time: string;
  /** The time zone of `daily_send_time`. */
  timezone: string;
  report_periods: ('day' | 'week' | 'month')[];
  report_sections: ReportSection[];
  available_sections: ReportSection[];
};
export type ReportSettingsUpdate = {
  report_recipients: string[];
  daily_send_time: string;
  report_periods: ('day' | 'week' | 'month')[];
  report_sections: ReportSection[];
};
export type RunStatus = 'queued' | 'sent' | 'failed';
export type ReportRunRead = {
  id: string;
  scope: ScopeType;
  scope_id: string;
  period: ReportPeriod;
  from: string;
  to: string;
  /** Null for a scheduled run. */
  requested_by: string | null;
  created_at: string;
  status: RunStatus;
  recipients: string[];
  delivered_recipients: string[];
  attempt_count: number;
  sent_at: string | null;
  /** A sent run has one when the mail server refused some addresses. */
  error_message: string | null;
};
export type ReportRunCreate = {
  scope: ScopeType;
  scope_id: string;
  from: string;
  /** Inclusive. A report covers up to 366 days. */
  to: string;
  period: ReportPeriod;
};
export type ReportRunPage = {
  items: ReportRunRead[];
  /** Pass as `cursor` to get the next page. Null on the last page. */
  next_cursor: string | null;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useGetBoardQuery,
  useLazyGetBoardQuery,
  useCreateUpMutation,
  useListUpsQuery,
  useLazyListUpsQuery,
  useUpdateUpMutation,
  useGetUpQuery,
  useLazyGetUpQuery,
  useAcceptUpMutation,
  useFinishUpMutation,
  useDeferOutcomeMutation,
  useCancelUpMutation,
  useReassignUpMutation,
  useOfferUpAgainMutation,
  useSendUpToRotationMutation,
  useMarkUpUnservedMutation,
  useSubmitOutcomeMutation,
  useCorrectOutcomeMutation,
  useGetRepResultsQuery,
  useLazyGetRepResultsQuery,
  useCheckInMutation,
  useCheckOutMutation,
  useTakeBreakMutation,
  useRemoveRepMutation,
  useReorderQueueMutation,
  useListQueueEventsQuery,
  useLazyListQueueEventsQuery,
  useSignInMutation,
  useChangePasswordMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useUpdatePushTokenMutation,
  useListStoresQuery,
  useLazyListStoresQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
  useListRegionsQuery,
  useLazyListRegionsQuery,
  useCreateRegionMutation,
  useRenameRegionMutation,
  useListTimezonesQuery,
  useLazyListTimezonesQuery,
  useGetRulesQuery,
  useLazyGetRulesQuery,
  useUpdateRulesMutation,
  useCopySettingsMutation,
  useListQuestionsQuery,
  useLazyListQuestionsQuery,
  useCreateQuestionMutation,
  useReorderQuestionsMutation,
  useUpdateQuestionMutation,
  useListUsersQuery,
  useLazyListUsersQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useResetPasswordMutation,
  useGetRosterTemplateQuery,
  useLazyGetRosterTemplateQuery,
  usePreviewRosterMutation,
  useImportRosterMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useGetReportTrafficQuery,
  useLazyGetReportTrafficQuery,
  useExportReportQuery,
  useLazyExportReportQuery,
  useListReportScopesQuery,
  useLazyListReportScopesQuery,
  useGetReportSettingsQuery,
  useLazyGetReportSettingsQuery,
  useUpdateReportSettingsMutation,
  useListReportRecipientsQuery,
  useLazyListReportRecipientsQuery,
  useSendReportMutation,
  useListReportRunsQuery,
  useLazyListReportRunsQuery,
  useRetryReportRunMutation,
} = injectedRtkApi;
