CREATE TABLE "rate_limit_hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_limit_hits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "actions" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"action" jsonb NOT NULL,
	"actor_id" uuid NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"refusal_reason" text,
	"refusal_item_name" text,
	"recorded_event_id" uuid,
	"reviewed_by" uuid,
	"reviewed_at" timestamp with time zone,
	"revision" bigint NOT NULL,
	"ordinal" integer NOT NULL,
	CONSTRAINT "actions_pkey" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "actions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "events" (
	"org_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"item_id" uuid,
	"site_id" uuid,
	"actor_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"device_id" text NOT NULL,
	"from_site_id" uuid,
	"to_site_id" uuid,
	"holder_id" uuid,
	"note" text,
	"due_at" date,
	"condition" text,
	"report_id" uuid,
	"report_type" text,
	"cause" text,
	"changes" jsonb,
	"revision" bigint NOT NULL,
	"ordinal" integer NOT NULL,
	CONSTRAINT "events_type_check" CHECK ("events"."type" in ('created', 'edited', 'assigned', 'returned', 'extended', 'assignment_closed', 'moved', 'maintenance_opened', 'maintenance_closed', 'marked_missing', 'marked_found', 'retired', 'organisation_created', 'organisation_edited', 'invite_created', 'invite_revoked', 'member_joined', 'member_edited', 'member_removed', 'member_left', 'site_created', 'site_renamed', 'site_archived', 'site_restored')),
	CONSTRAINT "events_to_site_check" CHECK (to_site_id = site_id),
	CONSTRAINT "events_at_check" CHECK (at <= received_at)
);
--> statement-breakpoint
ALTER TABLE "events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assignments" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"holder_id" uuid NOT NULL,
	"assigned_by" uuid NOT NULL,
	"assigned_at" timestamp with time zone NOT NULL,
	"due_at" date NOT NULL,
	"returned_at" timestamp with time zone,
	"return_condition" text,
	CONSTRAINT "assignments_pkey" PRIMARY KEY("org_id","id"),
	CONSTRAINT "assignments_condition_check" CHECK ("assignments"."return_condition" in ('ok', 'damaged')),
	CONSTRAINT "assignments_returned_at_check" CHECK (returned_at >= assigned_at)
);
--> statement-breakpoint
ALTER TABLE "assignments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "items" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"holder_id" uuid,
	"search_text" text NOT NULL,
	"status" text NOT NULL,
	"category" text NOT NULL,
	"due_at" date,
	"missing_since" timestamp with time zone,
	"tag_uid" text,
	"name" text NOT NULL,
	"serial" text,
	"assignment_id" uuid,
	"last_returned_by" uuid,
	"photo_keys" uuid[] NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"sort_key" text collate "C" NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "items_pkey" PRIMARY KEY("org_id","id"),
	CONSTRAINT "items_status_check" CHECK ("items"."status" in ('available', 'assigned', 'maintenance', 'retired')),
	CONSTRAINT "items_holder_check" CHECK ((status = 'assigned') = (holder_id is not null)),
	CONSTRAINT "items_due_at_check" CHECK ((status = 'assigned') = (due_at is not null)),
	CONSTRAINT "items_assignment_check" CHECK (status <> 'assigned' or assignment_id is not null)
);
--> statement-breakpoint
ALTER TABLE "items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "maintenance_reports" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"type" text NOT NULL,
	"description" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"out_of_service" boolean NOT NULL,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp with time zone,
	"closing_note" text,
	"revision" bigint NOT NULL,
	"ordinal" integer NOT NULL,
	CONSTRAINT "maintenance_reports_pkey" PRIMARY KEY("org_id","id"),
	CONSTRAINT "maintenance_reports_type_check" CHECK ("maintenance_reports"."type" in ('fault', 'inspection', 'repair')),
	CONSTRAINT "maintenance_reports_state_check" CHECK ("maintenance_reports"."state" in ('open', 'closed')),
	CONSTRAINT "maintenance_reports_closed_check" CHECK ((state = 'closed') = (closed_by is not null and closed_at is not null))
);
--> statement-breakpoint
ALTER TABLE "maintenance_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"org_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"record_id" uuid,
	"item_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"uploaded_at" timestamp with time zone,
	CONSTRAINT "media_pkey" PRIMARY KEY("org_id","key"),
	CONSTRAINT "media_record_check" CHECK ((record_id is null) = (item_id is null))
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"role" text NOT NULL,
	"home_site_id" uuid,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_pkey" PRIMARY KEY("org_id","id"),
	CONSTRAINT "invites_code_unique" UNIQUE("code"),
	CONSTRAINT "invites_role_check" CHECK ("invites"."role" in ('owner', 'admin', 'office', 'site')),
	CONSTRAINT "invites_home_site_check" CHECK (role <> 'site' or home_site_id is not null)
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"display_name" text NOT NULL,
	"email" text,
	"role" text NOT NULL,
	"home_site_id" uuid,
	"active" boolean NOT NULL,
	CONSTRAINT "members_pkey" PRIMARY KEY("org_id","id"),
	CONSTRAINT "members_user_unique" UNIQUE("user_id","org_id"),
	CONSTRAINT "members_role_check" CHECK ("members"."role" in ('owner', 'admin', 'office', 'site')),
	CONSTRAINT "members_home_site_check" CHECK (role <> 'site' or home_site_id is not null)
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organisations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "revisions" (
	"org_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"revision_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "revisions_pkey" PRIMARY KEY("org_id")
);
--> statement-breakpoint
ALTER TABLE "revisions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sites" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "sites_pkey" PRIMARY KEY("org_id","id"),
	CONSTRAINT "sites_name_unique" UNIQUE("org_id","name_key")
);
--> statement-breakpoint
ALTER TABLE "sites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_actor_fk" FOREIGN KEY ("org_id","actor_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_reviewed_by_fk" FOREIGN KEY ("org_id","reviewed_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_item_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_from_site_fk" FOREIGN KEY ("org_id","from_site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_actor_fk" FOREIGN KEY ("org_id","actor_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_holder_fk" FOREIGN KEY ("org_id","holder_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_item_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_holder_fk" FOREIGN KEY ("org_id","holder_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_assigned_by_fk" FOREIGN KEY ("org_id","assigned_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_holder_fk" FOREIGN KEY ("org_id","holder_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_last_returned_by_fk" FOREIGN KEY ("org_id","last_returned_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_reports" ADD CONSTRAINT "maintenance_reports_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_reports" ADD CONSTRAINT "maintenance_reports_item_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_reports" ADD CONSTRAINT "maintenance_reports_created_by_fk" FOREIGN KEY ("org_id","created_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_reports" ADD CONSTRAINT "maintenance_reports_closed_by_fk" FOREIGN KEY ("org_id","closed_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_member_fk" FOREIGN KEY ("org_id","member_id") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_item_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_home_site_fk" FOREIGN KEY ("org_id","home_site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_fk" FOREIGN KEY ("org_id","created_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_fk" FOREIGN KEY ("org_id","used_by") REFERENCES "public"."members"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_home_site_fk" FOREIGN KEY ("org_id","home_site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_limit_hits_key_idx" ON "rate_limit_hits" USING btree ("key_hash","expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_idx" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "actions_conflict_idx" ON "actions" USING btree ("org_id","revision","ordinal") WHERE refusal_reason is not null;--> statement-breakpoint
CREATE INDEX "actions_open_conflict_idx" ON "actions" USING btree ("org_id","revision","ordinal") WHERE refusal_reason is not null and reviewed_at is null;--> statement-breakpoint
CREATE INDEX "actions_actor_idx" ON "actions" USING btree ("actor_id") WHERE "actions"."actor_id" is not null;--> statement-breakpoint
CREATE INDEX "actions_reviewed_by_idx" ON "actions" USING btree ("reviewed_by") WHERE "actions"."reviewed_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "events_applied_order_idx" ON "events" USING btree ("org_id","revision","ordinal");--> statement-breakpoint
CREATE INDEX "events_at_idx" ON "events" USING btree ("org_id","at","revision","ordinal","item_id","site_id","from_site_id");--> statement-breakpoint
CREATE INDEX "events_item_idx" ON "events" USING btree ("item_id","revision","ordinal","at");--> statement-breakpoint
CREATE INDEX "events_type_idx" ON "events" USING btree ("org_id","type","at","item_id");--> statement-breakpoint
CREATE INDEX "events_site_idx" ON "events" USING btree ("org_id","site_id","at");--> statement-breakpoint
CREATE INDEX "events_from_site_idx" ON "events" USING btree ("org_id","from_site_id","at","item_id") WHERE from_site_id is not null;--> statement-breakpoint
CREATE INDEX "events_actor_idx" ON "events" USING btree ("org_id","actor_id","at");--> statement-breakpoint
CREATE INDEX "events_holder_idx" ON "events" USING btree ("org_id","holder_id","at") WHERE holder_id is not null;--> statement-breakpoint
CREATE INDEX "assignments_item_idx" ON "assignments" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "assignments_holder_idx" ON "assignments" USING btree ("holder_id") WHERE "assignments"."holder_id" is not null;--> statement-breakpoint
CREATE INDEX "assignments_assigned_by_idx" ON "assignments" USING btree ("assigned_by") WHERE "assignments"."assigned_by" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_open_idx" ON "assignments" USING btree ("org_id","item_id") WHERE returned_at is null;--> statement-breakpoint
CREATE INDEX "items_name_idx" ON "items" USING btree ("org_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "items_site_idx" ON "items" USING btree ("org_id","site_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "items_holder_idx" ON "items" USING btree ("org_id","holder_id") WHERE holder_id is not null;--> statement-breakpoint
CREATE INDEX "items_revision_idx" ON "items" USING btree ("org_id","revision","id");--> statement-breakpoint
CREATE INDEX "items_last_returned_by_idx" ON "items" USING btree ("last_returned_by") WHERE "items"."last_returned_by" is not null;--> statement-breakpoint
CREATE INDEX "maintenance_reports_created_by_idx" ON "maintenance_reports" USING btree ("created_by") WHERE "maintenance_reports"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "maintenance_reports_closed_by_idx" ON "maintenance_reports" USING btree ("closed_by") WHERE "maintenance_reports"."closed_by" is not null;--> statement-breakpoint
CREATE INDEX "maintenance_reports_item_idx" ON "maintenance_reports" USING btree ("org_id","item_id");--> statement-breakpoint
CREATE INDEX "maintenance_reports_state_idx" ON "maintenance_reports" USING btree ("org_id","state","created_at");--> statement-breakpoint
CREATE INDEX "maintenance_reports_created_at_idx" ON "maintenance_reports" USING btree ("org_id","created_at");--> statement-breakpoint
CREATE INDEX "media_item_idx" ON "media" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_user_idx" ON "members" USING btree ("user_id") WHERE active;--> statement-breakpoint
CREATE POLICY "allow_select" ON "actions" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean)));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "actions" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (actor_id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "allow_update" ON "actions" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "events" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (case when item_id is null then (select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin')) or (select nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean) else ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean) or exists (select from items where items.org_id = "events".org_id and items.id = "events".item_id offset 0)) end));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "events" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (actor_id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid) and (item_id is null or (select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "assignments" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean) or exists (select from items where items.org_id = "assignments".org_id and items.id = "assignments".item_id offset 0))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "assignments" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean)));--> statement-breakpoint
CREATE POLICY "allow_update" ON "assignments" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean)));--> statement-breakpoint
CREATE POLICY "allow_select" ON "items" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean) or (site_id = (select nullif(current_setting('tapcrib.home_site_id', true), '')::uuid) or holder_id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "items" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "items" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean)));--> statement-breakpoint
CREATE POLICY "allow_select" ON "maintenance_reports" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean) or exists (select from items where items.org_id = "maintenance_reports".org_id and items.id = "maintenance_reports".item_id offset 0))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "maintenance_reports" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean)));--> statement-breakpoint
CREATE POLICY "allow_update" ON "maintenance_reports" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean)));--> statement-breakpoint
CREATE POLICY "allow_select" ON "media" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (member_id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid) or ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin', 'office') or nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean) or exists (select from items where items.org_id = "media".org_id and items.id = "media".item_id offset 0))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "media" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (member_id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "allow_update" ON "media" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (member_id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "allow_all" ON "invites" AS PERMISSIVE FOR ALL TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner')) or ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin')) and role <> 'owner')) or ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin')) and (select nullif(current_setting('tapcrib.organisation_visibility', true), '')::boolean))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "members" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "allow_update" ON "members" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner')) or ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin')) and role <> 'owner')) or (id = (select nullif(current_setting('tapcrib.member_id', true), '')::uuid) and role = (select nullif(current_setting('tapcrib.member_role', true), '')::text) and home_site_id is not distinct from (select nullif(current_setting('tapcrib.home_site_id', true), '')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "organisations" AS PERMISSIVE FOR SELECT TO public USING (id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "allow_update" ON "organisations" AS PERMISSIVE FOR UPDATE TO public USING (id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner')));--> statement-breakpoint
CREATE POLICY "allow_all" ON "revisions" AS PERMISSIVE FOR ALL TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "allow_select" ON "sites" AS PERMISSIVE FOR SELECT TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "sites" AS PERMISSIVE FOR INSERT TO public WITH CHECK (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "sites" AS PERMISSIVE FOR UPDATE TO public USING (org_id = (select nullif(current_setting('tapcrib.org_id', true), '')::uuid) and ((select nullif(current_setting('tapcrib.member_role', true), '')::text in ('owner', 'admin'))));--> statement-breakpoint
-- The rest is what Drizzle's schema cannot declare.

-- An organisation and its first owner refer to each other, so the check waits for the commit.
ALTER TABLE organisations ADD CONSTRAINT organisations_owner_fk
    FOREIGN KEY (id, owner_id) REFERENCES members (org_id, id) DEFERRABLE INITIALLY DEFERRED;

-- Checked at the end of the statement, so that one batch can swap two tags.
ALTER TABLE items ADD CONSTRAINT items_tag_unique UNIQUE (org_id, tag_uid) DEFERRABLE;

CREATE FUNCTION reject_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE insufficient_privilege USING MESSAGE = format('events is insert-only, received %s', TG_OP);
END
$$;

-- Also binds the table's owner. The cascade from a deleted organisation runs at depth 1 and passes.
CREATE TRIGGER events_insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON events
    FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_event_change();

GRANT SELECT, UPDATE ON organisations, revisions TO pg_database_owner;
GRANT SELECT, UPDATE (display_name, role, home_site_id, active) ON members TO pg_database_owner;
GRANT SELECT, INSERT, DELETE ON invites TO pg_database_owner;
GRANT SELECT, INSERT, UPDATE ON sites, items, assignments, maintenance_reports, media TO pg_database_owner;
GRANT SELECT, INSERT, UPDATE (reviewed_by, reviewed_at) ON actions TO pg_database_owner;
GRANT SELECT, INSERT ON events TO pg_database_owner;
